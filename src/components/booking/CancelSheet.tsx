import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatStart} from '../../domain/diary/describe';
import type {Booking} from '../../domain/model/booking';
import {useCallOff} from '../../hooks/booking/useCallOff';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {Button} from '../common/Button';
import {Field} from '../common/Field';
import {RadioList} from '../common/RadioList';
import {SegmentedControl} from '../common/SegmentedControl';
import {Sheet} from '../common/Sheet';
import {SwitchRow} from '../common/SwitchRow';
import {TextField} from '../common/TextField';

const MAX_REASON_LENGTH = 200;

type Props = {
  booking: Booking;
  status?: 'cancelled' | 'declined';
  onClose: () => void;
};

export function CancelSheet({booking, status = 'cancelled', onClose}: Props) {
  const {t} = useTranslation('booking');
  const name = useGuestName(booking);
  const {callOff, isBusy, wouldText} = useCallOff(booking, status, onClose);
  const [preset, setPreset] = useState('');
  const [typed, setTyped] = useState('');
  const [following, setFollowing] = useState(false);
  const [notify, setNotify] = useState(true);
  const presets = t(`callOff.${status}.reasons`, {returnObjects: true});
  const reason = typed.trim() || preset;

  return (
    <Sheet
      title={t(`callOff.${status}.title`)}
      subtitle={`${name} · ${formatStart(booking)}`}
      dirty={typed !== ''}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t(`step.${status}`)}
          loading={isBusy}
          onPress={() => callOff({reason, following, quiet: !notify})}
        />
      }>
      {booking.seriesId !== null && (
        <SegmentedControl
          label={t('callOff.scope')}
          options={[
            {value: false, label: t('callOff.onlyThis')},
            {value: true, label: t('callOff.following')},
          ]}
          value={following}
          onChange={setFollowing}
        />
      )}
      <Field label={t('callOff.reason')}>
        <RadioList
          label={t('callOff.reason')}
          options={presets.map(each => ({value: each, label: each}))}
          value={reason}
          onChange={chosen => {
            setPreset(chosen);
            setTyped('');
          }}
        />
      </Field>
      <TextField
        label={t('callOff.otherReason')}
        value={typed}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={setTyped}
      />
      {wouldText && (
        <SwitchRow
          label={t('callOff.notify')}
          hint={t('callOff.notifyHint')}
          value={notify}
          onChange={setNotify}
        />
      )}
    </Sheet>
  );
}
