/** @jsxImportSource preact */
import {useCallback} from 'preact/hooks';
import type {DateRange} from '../../../src/domain/daysAndMinutes';
import {ask} from '../api';
import type {LinkedBooking} from '../boot';
import {FailureNotice} from '../components/FailureNotice';
import {Icon} from '../components/Icon';
import {StepHeader} from '../components/StepHeader';
import {TimePicker} from '../components/TimePicker';
import {useFreeTimes} from '../hooks/useFreeTimes';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import {fillTime} from '../wording';

type Props = LinkedBooking & {steps: Steps};

export function NewTimeStep({steps, link, booking}: Props) {
  const {base, texts} = usePage();
  const listTimes = useCallback(
    (range: DateRange) => ask(base, 'booking.slots', {link, ...range}),
    [base, link],
  );
  const times = useFreeTimes(listTimes, steps.choice.date);
  return (
    <div class="stack">
      <StepHeader
        title={texts.move.title}
        onBack={() => steps.backTo('start')}
      />
      <p class="notice neutral">
        <Icon name="clock" />
        {fillTime(texts.move.current, booking.date, booking.time)}
      </p>
      <FailureNotice failure={steps.failure} />
      <TimePicker
        steps={steps}
        times={times}
        onPick={slot => steps.go('move', slot)}
      />
    </div>
  );
}
