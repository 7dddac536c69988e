import {useState} from 'preact/hooks';
import {MINUTE_MS} from '../../../src/domain/daysAndMinutes';
import type {Slot} from '../../../src/domain/guest/freeTimes';
import type {RefusalCode} from '../../../src/domain/refusal';
import {Failure, requestCode, toFailure, verifyCode} from '../api';
import {type Booked, bookOnce} from '../bookOnce';
import {usePage} from './usePage';
import {useSession} from './useSession';
import type {Steps} from './useSteps';
import type {Visit} from './useVisit';

/** A code this fresh is not sent again unasked: each text costs the salon. */
const FRESH_CODE_MS = 5 * MINUTE_MS;

const OFF_THE_MENU: RefusalCode[] = [
  'service_not_found',
  'staff_not_found',
  'nobody_offers',
];

/** Takes the guest from her name and number, through the code, to a booking. */
export function useCheckout(steps: Steps, visit: Visit, onGone: () => void) {
  const {base, salon, texts} = usePage();
  const {isRestored, session, remember} = useSession();
  const [booked, setBooked] = useState<Booked>();
  const {fullName, phone, smsOptIn, codeSent, verified, sent} = session;
  const recipient = {slug: salon.slug, contact: phone};
  const token = verified?.phone === phone ? verified.token : undefined;
  const awaitsCode = codeSent?.phone === phone;

  async function sendCode() {
    await requestCode(base, recipient);
    remember({codeSent: {phone, at: Date.now()}, verified: undefined});
    steps.go('code');
  }

  async function create(proof: string, {date, time}: Slot) {
    const maxPriceHuf = visit.quote?.priceHuf[1];
    const wanted = {
      ...visit.input,
      date,
      time,
      fullName,
      smsOptIn,
      maxPriceHuf,
    };
    const result = await bookOnce({
      base,
      token: proof,
      wanted,
      sent,
      onSending: next => remember({sent: next}),
    });
    remember({sent: undefined, link: result.link});
    setBooked(result);
    // With no time left in the choice, Back cannot lead to booking it twice.
    steps.go('done', {time: ''});
  }

  async function recover(failure: Failure) {
    if (failure.code === 'unauthenticated') return sendCode();
    if (failure.code === 'slot_taken') {
      onGone();
      steps.go('gone');
      return;
    }
    const isOffMenu = OFF_THE_MENU.includes(failure.code);
    steps.go(isOffMenu ? 'start' : 'details');
    if (isOffMenu || failure.code === 'price_changed') {
      await visit.refreshMenu();
    }
    throw failure;
  }

  const book = (proof: string, slot: Slot) =>
    create(proof, slot).catch((error: unknown) => recover(toFailure(error)));

  const submit = (slot: Slot) =>
    steps.attempt(async () => {
      if (!fullName.trim()) {
        const {nameMissing} = texts.details;
        throw new Failure({code: 'required', field: 'fullName'}, nameMissing);
      }
      if (token) return book(token, slot);
      const isFresh = awaitsCode && Date.now() - codeSent.at < FRESH_CODE_MS;
      if (isFresh) steps.go('code');
      else await sendCode();
    });

  const enterCode = (code: string) =>
    steps.attempt(async () => {
      const proof = (await verifyCode(base, recipient, code)).token;
      remember({verified: {phone, token: proof}});
      await book(proof, steps.choice);
    });

  return {
    isRestored,
    session,
    remember,
    booked,
    awaitsCode,
    isVerified: token !== undefined,
    submit,
    enterCode,
    resendCode: () => steps.attempt(sendCode),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
