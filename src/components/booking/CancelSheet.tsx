import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatStart} from '../../domain/diary/describe';
import type {Booking} from '../../domain/model/booking';
import {useCallOff} from '../../hooks/useCallOff';
import {useGuestName} from '../../hooks/useGuestName';
import {Button} from '../common/Button';
import {CheckRow} from '../common/CheckRow';
import {Field} from '../common/Field';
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
        <View role="radiogroup" aria-label={t('callOff.reason')}>
          {t(`callOff.${status}.reasons`, {returnObjects: true}).map(each => (
            <CheckRow
              key={each}
              radio
              label={each}
              checked={each === reason}
              onChange={() => {
                setPreset(each);
                setTyped('');
              }}
            />
          ))}
        </View>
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
