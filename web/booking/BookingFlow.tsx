/** @jsxImportSource preact */
import {useMemo} from 'preact/hooks';
import type {DateRange} from '../../src/domain/daysAndMinutes';
import type {Menu} from '../../src/domain/guest/menu';
import {ask} from './api';
import {Skeleton} from './components/Skeleton';
import {useCheckout} from './hooks/useCheckout';
import {useFreeTimes} from './hooks/useFreeTimes';
import {usePage} from './hooks/usePage';
import type {Steps} from './hooks/useSteps';
import {useVisit} from './hooks/useVisit';
import {CodeStep} from './steps/CodeStep';
import {DetailsStep} from './steps/DetailsStep';
import {DoneStep} from './steps/DoneStep';
import {GoneStep} from './steps/GoneStep';
import {ServicesStep} from './steps/ServicesStep';
import {TimeStep} from './steps/TimeStep';

type Props = {steps: Steps; firstMenu: Menu};

/** Shows the step in the address, or the first that it still lacks. */
export function BookingFlow({steps, firstMenu}: Props) {
  const {base} = usePage();
  const {step, date, time} = steps.choice;
  const visit = useVisit(firstMenu, steps.choice);
  // Asked for while she is still choosing, so that the next step is ready.
  const needsTimes = visit.quote !== undefined && step !== 'done';
  const listTimes = useMemo(
    () =>
      needsTimes
        ? (range: DateRange) =>
            ask(base, 'slots.list', {...visit.input, ...range})
        : undefined,
    [base, visit, needsTimes],
  );
  const times = useFreeTimes(listTimes, date);
  const checkout = useCheckout(steps, visit, times.reload);
  const {isRestored, isVerified, awaitsCode, session, booked} = checkout;

  if (step !== 'start' && !isRestored) return <Skeleton asStep />;
  if (step === 'done' && session.link) {
    return <DoneStep steps={steps} link={session.link} fresh={booked} />;
  }
  if (step === 'start' || !visit.quote) {
    return <ServicesStep steps={steps} visit={visit} />;
  }
  if (step === 'time' || !date || !time) {
    return <TimeStep steps={steps} visit={visit} times={times} />;
  }
  if (step === 'gone' && isVerified) {
    return <GoneStep steps={steps} times={times} checkout={checkout} />;
  }
  if (step === 'code' && awaitsCode && (!isVerified || steps.busy)) {
    return <CodeStep steps={steps} visit={visit} checkout={checkout} />;
  }
  return <DetailsStep steps={steps} visit={visit} checkout={checkout} />;
}
