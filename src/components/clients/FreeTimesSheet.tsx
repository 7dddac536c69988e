import {xor} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {linesFor} from '../../domain/bookings/lines';
import {timesToOffer} from '../../domain/clients/offer';
import type {Staff} from '../../domain/model/staff';
import {useFreeTimes} from '../../hooks/booking/useFreeTimes';
import {useServices} from '../../hooks/services/useServices';
import {useColumns, useMe} from '../../hooks/team/useTeam';
import {useAction} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {device} from '../../services';
import {offerSentence} from '../../utils/cardTexts';
import {showToast} from '../../utils/toast';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Field} from '../common/Field';
import {Row} from '../common/Row';
import {SelectField} from '../common/SelectField';
import {Sheet} from '../common/Sheet';
import {Text} from '../common/Text';
import {memberChoices} from '../team/memberChoices';

type Props = {
  phone: string | null;
  usualMember: Staff;
  usualServiceIds: string[];
  onClose: () => void;
};

function useOffer(member: Staff, serviceIds: readonly string[]) {
  const now = useNow();
  const isOwn = useMe().id === member.id;
  const services = useServices();
  const offered = useMemo(
    () => services.filter(({id}) => member.serviceIds.includes(id)),
    [services, member],
  );
  const lines = useMemo(
    () =>
      linesFor(
        offered.filter(({id}) => serviceIds.includes(id)),
        member,
      ),
    [offered, serviceIds, member],
  );
  const times = timesToOffer(useFreeTimes({member, lines}).days, now);
  return {
    offered,
    hasChosen: lines.length > 0,
    sentence:
      times.length > 0 ? offerSentence(times, {today: now.date, isOwn}) : '',
  };
}

export function FreeTimesSheet({
  phone,
  usualMember,
  usualServiceIds,
  onClose,
}: Props) {
  const {t} = useTranslation('clients');
  const columns = useColumns();
  const [staffId, setStaffId] = useState(usualMember.id);
  const [serviceIds, setServiceIds] = useState(usualServiceIds);
  const member = columns.find(({id}) => id === staffId) ?? usualMember;
  const {offered, hasChosen, sentence} = useOffer(member, serviceIds);
  const text = useAction((to: string) => device().contact.text(to, sentence));
  const copy = useAction(async () => {
    await device().clipboard.copy(sentence);
    onClose();
    showToast({text: t('offer.copied')});
  });

  return (
    <Sheet
      title={t('offer.title')}
      subtitle={t('offer.subtitle')}
      onClose={onClose}
      footer={
        <Row>
          {phone ? (
            <Button
              grow
              variant="secondary"
              label={t('offer.text')}
              disabled={!sentence}
              onPress={() => text.run(phone)}
            />
          ) : null}
          <Button
            grow
            icon="content-copy"
            label={t('offer.copy')}
            disabled={!sentence}
            onPress={copy.run}
          />
        </Row>
      }>
      {sentence ? (
        <Card tone="info">
          <Text selectable variant="input" aria-live="polite">
            {sentence}
          </Text>
        </Card>
      ) : (
        <Banner title={t(hasChosen ? 'offer.none' : 'offer.chooseService')} />
      )}
      {columns.length > 1 && (
        <SelectField
          label={t('offer.member')}
          options={memberChoices(columns)}
          value={member.id}
          onChange={setStaffId}
        />
      )}
      <Field label={t('offer.services')}>
        <ChipRow label={t('offer.services')}>
          {offered.map(({id, name}) => (
            <Chip
              key={id}
              multiple
              label={name}
              selected={serviceIds.includes(id)}
              onPress={() => setServiceIds(xor(serviceIds, [id]))}
            />
          ))}
        </ChipRow>
      </Field>
    </Sheet>
  );
}
