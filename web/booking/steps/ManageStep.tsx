/** @jsxImportSource preact */
import type {LinkedBooking} from '../boot';
import {BookingCard, isAhead} from '../components/BookingCard';
import {CallButton} from '../components/CallButton';
import {Icon} from '../components/Icon';
import {StepLink} from '../components/StepLink';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import {paths} from '../paths';
import {fillTime} from '../wording';

type Props = LinkedBooking & {steps: Steps; isMoved: boolean};

export function ManageStep({steps, link, booking, isMoved}: Props) {
  const page = usePage();
  const texts = page.texts.booking;
  const {status, movable, changeableUntil: until} = booking;
  return (
    <div class="stack">
      {isMoved && (
        <p class="notice" role="status">
          <Icon name="check" />
          {texts.moved}
        </p>
      )}
      <BookingCard link={link} booking={booking} />
      {until && (
        <>
          <div class="pair">
            {movable && (
              <StepLink steps={steps} to="time" class="button soft">
                {texts.move}
              </StepLink>
            )}
            <StepLink steps={steps} to="cancel" class="button soft danger">
              {texts.cancel}
            </StepLink>
          </div>
          <small class="centred">
            {fillTime(texts.deadline, until.date, until.minute)}
          </small>
        </>
      )}
      {isAhead(status) && !movable && (
        <>
          <p class="notice neutral">
            <Icon name="info" />
            {until ? texts.notMovable : texts.pastDeadline}
          </p>
          <CallButton />
        </>
      )}
      <a
        class={isAhead(status) ? 'link' : 'button'}
        href={page.base + paths.salon(page.salon.slug)}>
        {texts.again}
      </a>
    </div>
  );
}
