/** @jsxImportSource preact */
import {FailureNotice} from '../components/FailureNotice';
import {Field} from '../components/Field';
import {StepHeader} from '../components/StepHeader';
import {VisitTicket} from '../components/Ticket';
import type {Checkout} from '../hooks/useCheckout';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import type {Visit} from '../hooks/useVisit';
import {paths} from '../paths';

const NAME = 'fullName';
const PHONE = 'contact';

type Props = {steps: Steps; visit: Visit; checkout: Checkout};

/** The keyboard's "next" key arrives as Enter, which would send the form. */
function moveOnToPhone(event: KeyboardEvent) {
  if (event.key !== 'Enter') return;
  event.preventDefault();
  document.getElementById(PHONE)?.focus();
}

export function DetailsStep({steps, visit, checkout}: Props) {
  const {base, salon, texts} = usePage();
  const {details} = texts;
  const {choice, failure, busy} = steps;
  const {session, remember, isVerified} = checkout;
  const isAtField = failure?.field === NAME || failure?.field === PHONE;

  function submit(event: Event) {
    event.preventDefault();
    void checkout.submit(choice);
  }

  return (
    <div class="stack">
      <StepHeader
        title={details.title}
        stage={3}
        onBack={() => steps.backTo('time')}
      />
      <VisitTicket visit={visit} slot={choice} />
      <form class="stack" noValidate onSubmit={submit}>
        <Field
          id={NAME}
          label={details.name}
          value={session.fullName}
          failure={failure}
          takesFocus={!session.fullName}
          autocomplete="name"
          autocapitalize="words"
          enterkeyhint="next"
          maxLength={80}
          required
          onKeyDown={moveOnToPhone}
          onText={fullName => remember({fullName})}
        />
        <Field
          id={PHONE}
          type="tel"
          label={details.phone}
          hint={isVerified ? details.phoneVerified : details.phoneHint}
          placeholder={details.phoneExample}
          value={session.phone}
          failure={failure}
          autocomplete="tel"
          maxLength={40}
          required
          onText={phone => remember({phone})}
        />
        <label class="tick">
          <input
            type="checkbox"
            checked={session.smsOptIn}
            onChange={() => remember({smsOptIn: !session.smsOptIn})}
          />
          {details.sms}
        </label>
        {!isAtField && <FailureNotice failure={failure} />}
        <button class="button" aria-busy={busy}>
          {isVerified ? details.book : details.sendCode}
        </button>
      </form>
      <small class="centred">
        {!salon.autoConfirm && <p>{details.manual}</p>}
        <a class="link" href={base + paths.privacy(salon.slug)}>
          {details.privacy}
        </a>
      </small>
    </div>
  );
}
