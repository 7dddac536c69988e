import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {LoadFailure} from '../components/common/LoadFailure';
import {Screen} from '../components/common/Screen';
import {Skeleton} from '../components/common/Skeleton';
import {AffectedList} from '../components/rota/AffectedList';
import {SettleAllBar} from '../components/rota/SettleAllBar';
import {id, localDate} from '../domain/model/fields';
import {useRemedies} from '../hooks/team/useRemedies';
import {useSettling} from '../hooks/team/useSettling';
import type {ScreenProps} from '../navigation/routes';

const scopeParams = z
  .object({staffId: id, from: localDate, to: localDate})
  .partial()
  .catch({});

export default function AffectedBookingsScreen({
  navigation,
  route,
}: ScreenProps<'AffectedBookings'>) {
  const {t} = useTranslation(['rota', 'common']);
  const {remedies, settled, isLoading, failure, retry} = useRemedies(
    scopeParams.parse(route.params),
  );
  const {settleOne, settleAll, progress} = useSettling();
  const total = remedies.length;
  const isClear = total === 0 && !isLoading && !failure;
  const ending = settled.length > 0 ? 'allSettled' : 'none';
  const waiting = total > 0 ? t('affected.waiting', {total}) : undefined;

  const header = (
    <>
      {isLoading && total === 0 && <Skeleton />}
      {isClear && (
        <EmptyState
          icon="calendar-check-outline"
          title={t(`affected.${ending}.title`)}
          hint={t(`affected.${ending}.hint`)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('affected.title')}
      subtitle={progress ? t('affected.progress', progress) : waiting}
      onBack={navigation.goBack}
      scroll={false}
      toolbar={
        failure && (
          <LoadFailure
            title={t('affected.incomplete')}
            failure={failure}
            retry={retry}
          />
        )
      }
      footer={
        total > 1 ? (
          <SettleAllBar
            remedies={remedies}
            isBusy={!!progress || isLoading}
            onSettleAll={way => void settleAll(way, remedies)}
          />
        ) : (
          isClear && (
            <Button label={t('common:done')} onPress={navigation.goBack} />
          )
        )
      }>
      <AffectedList
        header={header}
        remedies={remedies}
        settled={settled}
        isBusy={!!progress}
        onSettle={(way, remedy) => void settleOne(way, remedy)}
      />
    </Screen>
  );
}
