/** @jsxImportSource preact */
import {queryOf, type Step} from '../choice';
import type {Steps} from '../hooks/useSteps';

type Props = {steps: Steps; to: Step; class: string; children: string};

/** A real link, so that it works before the script has arrived. */
export function StepLink({steps, to, ...link}: Props) {
  return (
    <a
      {...link}
      href={queryOf({...steps.choice, step: to})}
      onClick={event => {
        event.preventDefault();
        steps.go(to);
      }}
    />
  );
}
