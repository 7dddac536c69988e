/** @jsxImportSource preact */
import {useState} from 'preact/hooks';
import type {CODE_LENGTH} from '../../../src/domain/operations/auth';
import {FailureNotice} from '../components/FailureNotice';
import {Field} from '../components/Field';
import {StepHeader} from '../components/StepHeader';
import {VisitTicket} from '../components/Ticket';
import type {Checkout} from '../hooks/useCheckout';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import type {Visit} from '../hooks/useVisit';
import {fill} from '../wording';

/** Tied by its type, since importing the value would bring zod along. */
const LENGTH: typeof CODE_LENGTH = 6;

type Props = {steps: Steps; visit: Visit; checkout: Checkout};

export function CodeStep({steps, visit, checkout}: Props) {
  const {code: texts} = usePage().texts;
  const {choice, failure, busy} = steps;
  const {phone, codeSent} = checkout.session;
  const [firstSent] = useState(codeSent);
  const [digits, setDigits] = useState<string[]>([]);
  const isChecking = busy && digits.length === LENGTH;

  async function type(text: string) {
    const typed = (text.match(/\d/g) ?? []).slice(0, LENGTH);
    setDigits(typed);
    if (typed.length < LENGTH) return;
    await checkout.enterCode(typed.join(''));
    setDigits([]);
  }

  return (
    <div class="stack">
      <StepHeader
        title={texts.title}
        stage={3}
        onBack={() => steps.backTo('details')}
      />
      <p role="status">
        {fill(codeSent === firstSent ? texts.sent : texts.resent, {
          phone: phone.replace(/ /g, '\u00a0'),
        })}
      </p>
      <Field
        id="code"
        label={texts.label}
        hint={isChecking ? texts.working : texts.hint}
        value={digits.join('')}
        failure={failure}
        takesFocus
        readOnly={isChecking}
        inputmode="numeric"
        autocomplete="one-time-code"
        onText={type}>
        <div class="boxes" aria-hidden="true">
          {Array.from({length: LENGTH}, (_, index) => (
            <b key={index} class={index === digits.length ? 'now' : undefined}>
              {digits[index]}
            </b>
          ))}
        </div>
      </Field>
      {failure?.field !== 'code' && <FailureNotice failure={failure} />}
      <VisitTicket visit={visit} slot={choice} />
      <button class="link" onClick={checkout.resendCode}>
        {texts.resend}
      </button>
    </div>
  );
}
