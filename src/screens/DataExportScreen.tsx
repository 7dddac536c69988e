import {rangeRight} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Screen} from '../components/common/Screen';
import {SelectField} from '../components/common/SelectField';
import {TwoColumns} from '../components/common/TwoColumns';
import {ExportCard} from '../components/transfer/ExportCard';
import {formatNumber} from '../domain/format';
import {toLocal} from '../domain/salonClock';
import type {LocalDate} from '../domain/time';
import {useSalon} from '../hooks/salon/useSalon';
import {useToday} from '../hooks/useNow';
import type {ScreenProps} from '../navigation/routes';
import {transferApi} from '../services/api/transferApi';
import {useSalonStore} from '../store/salonStore';

const yearOf = (date: LocalDate) => parseInt(date, 10);

export default function DataExportScreen({
  navigation,
}: ScreenProps<'DataExport'>) {
  const {t} = useTranslation('clientImport', {keyPrefix: 'export'});
  const today = useToday();
  const opened = toLocal(useSalon().createdAt).date;
  const cardCount = useSalonStore(({clients}) => clients.size);
  const [year, setYear] = useState<number | null>(null);
  const years = rangeRight(yearOf(opened), yearOf(today) + 1);

  return (
    <Screen title={t('title')} width="wide" onBack={navigation.goBack}>
      <Banner
        icon="shield-lock-outline"
        title={t('intro')}
        text={t('introHint')}
      />
      <TwoColumns
        first={
          <ExportCard
            subject="clients"
            icon="account-multiple-outline"
            tone="accent"
            hint={t('clients.hint', {n: formatNumber(cardCount)})}
            period={today}
            fetchFile={after => transferApi.exportClients({after})}
          />
        }
        second={
          <ExportCard
            subject="bookings"
            icon="calendar-month-outline"
            tone="info"
            hint={t('bookings.hint')}
            period={String(year ?? today)}
            fetchFile={after => transferApi.exportBookings({year, after})}>
            <SelectField
              label={t('period')}
              options={[
                {value: null, label: t('allYears')},
                ...years.map(value => ({value, label: String(value)})),
              ]}
              value={year}
              onChange={setYear}
            />
          </ExportCard>
        }
      />
    </Screen>
  );
}
