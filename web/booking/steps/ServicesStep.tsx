/** @jsxImportSource preact */
import {uniq} from 'es-toolkit';
import {useLayoutEffect, useRef, useState} from 'preact/hooks';
import {quoteFor} from '../../../src/domain/guest/quote';
import {PARAMS, STEP_NAMES} from '../choice';
import {Avatar} from '../components/Avatar';
import {FailureNotice} from '../components/FailureNotice';
import {Icon} from '../components/Icon';
import {ServiceRow} from '../components/ServiceRow';
import {StepHeader} from '../components/StepHeader';
import {Totals} from '../components/Totals';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import type {Visit} from '../hooks/useVisit';

type Props = {steps: Steps; visit: Visit};

const tickedIn = (form: HTMLFormElement | null) =>
  Array.from(
    form?.querySelectorAll<HTMLInputElement>(':checked') ?? [],
    box => box.value,
  );

function categoriesOf({menu, member}: Visit) {
  const rows = menu.services.flatMap(service => {
    const quote = quoteFor([service], member ? [member] : menu.team);
    return quote ? {service, quote} : [];
  });
  return uniq(rows.map(({service}) => service.category)).map(name => ({
    name,
    rows: rows.filter(({service}) => service.category === name),
  }));
}

/** A plain form, which works before the script has arrived. */
export function ServicesStep({steps, visit}: Props) {
  const {texts} = usePage();
  const {menu, member, services, quote} = visit;
  const form = useRef<HTMLFormElement>(null);
  const [isEarly, setIsEarly] = useState(false);
  const {change} = steps;

  // Takes up the ticks made while the script was on its way.
  useLayoutEffect(() => change({serviceIds: tickedIn(form.current)}), [change]);

  function next(event: Event) {
    event.preventDefault();
    setIsEarly(!quote);
    if (quote) steps.go('time');
    else form.current?.querySelector<HTMLElement>('.option input')?.focus();
  }

  return (
    <form
      class="stack"
      ref={form}
      autocomplete="off"
      onChange={() =>
        change({step: 'start', serviceIds: tickedIn(form.current), time: ''})
      }
      onSubmit={next}>
      <div>
        <StepHeader title={texts.services.title} stage={1} />
        <small>{texts.services.hint}</small>
      </div>
      <FailureNotice failure={steps.failure} />
      {member && menu.team.length > 1 && (
        <div class="whose">
          <input type="hidden" name={PARAMS.staffId} value={member.id} />
          <Avatar member={member} />
          <b>{member.name}</b>
          <button
            type="button"
            class="round"
            aria-label={texts.services.everyone}
            onClick={() => change({staffId: ''})}>
            <Icon name="cross" />
          </button>
        </div>
      )}
      {categoriesOf(visit).map(({name, rows}) => (
        <fieldset key={name}>
          {name && <legend>{name}</legend>}
          <div class="services">
            {rows.map(row => (
              <ServiceRow
                key={row.service.id}
                {...row}
                checked={services.includes(row.service)}
              />
            ))}
          </div>
        </fieldset>
      ))}
      <div class={isEarly && !quote ? 'bar urging' : 'bar'}>
        <Totals visit={visit} />
        <button class="button" name={PARAMS.step} value={STEP_NAMES.time}>
          {texts.services.next}
          <Icon name="right" />
        </button>
      </div>
    </form>
  );
}
