/** @jsxImportSource preact */
import {useState} from 'preact/hooks';
import type {Slot} from '../../../src/domain/guest/freeTimes';
import {nearestSlots} from '../../../src/domain/guest/nearest';
import {FailureNotice} from '../components/FailureNotice';
import {NoTimes} from '../components/NoTimes';
import {Pending} from '../components/Pending';
import {StepHeader} from '../components/StepHeader';
import {TimeGroups} from '../components/TimeGroups';
import {dateText} from '../dates';
import type {Checkout} from '../hooks/useCheckout';
import type {LoadedTimes} from '../hooks/useFreeTimes';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';

const OFFERED = 8;

type Props = {steps: Steps; times: LoadedTimes; checkout: Checkout};

export function GoneStep({steps, times, checkout}: Props) {
  const {texts} = usePage();
  const [wanted] = useState(steps.choice);
  const slots = times.value && nearestSlots(times.value, wanted, OFFERED);
  const showAll = () => steps.go('time', {time: ''});

  function take(slot: Slot) {
    if (steps.busy) return;
    steps.change(slot);
    void checkout.submit(slot);
  }

  return (
    <div class="stack" aria-busy={steps.busy}>
      <StepHeader title={texts.gone.title} onBack={showAll} />
      <FailureNotice failure={steps.failure} />
      {!slots && <Pending {...times} />}
      {slots?.length === 0 && <NoTimes />}
      {slots && slots.length > 0 && (
        <>
          <p>{texts.gone.hint}</p>
          <TimeGroups
            slots={slots}
            headingOf={({date}) => dateText(date, 'day')}
            chosen={steps.choice}
            onPick={take}
          />
          <button class="button soft" onClick={showAll}>
            {texts.gone.all}
          </button>
        </>
      )}
    </div>
  );
}
