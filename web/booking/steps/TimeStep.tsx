/** @jsxImportSource preact */
import {MemberPicker} from '../components/MemberPicker';
import {StepHeader} from '../components/StepHeader';
import {TimePicker} from '../components/TimePicker';
import {Totals} from '../components/Totals';
import type {LoadedTimes} from '../hooks/useFreeTimes';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import type {Visit} from '../hooks/useVisit';

type Props = {steps: Steps; visit: Visit; times: LoadedTimes};

export function TimeStep({steps, visit, times}: Props) {
  const {texts} = usePage();
  return (
    <div class="stack">
      <StepHeader
        title={texts.time.title}
        stage={2}
        onBack={() => steps.backTo('start')}
      />
      {visit.able.length > 1 && (
        <MemberPicker
          visit={visit}
          onPick={staffId => steps.change({staffId, time: ''})}
        />
      )}
      <TimePicker
        steps={steps}
        times={times}
        onPick={slot => steps.go('details', slot)}
      />
      <div class="bar">
        <Totals visit={visit} />
      </div>
    </div>
  );
}
