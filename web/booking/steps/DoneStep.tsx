/** @jsxImportSource preact */
import {useMemo} from 'preact/hooks';
import {ask} from '../api';
import type {Booked} from '../bookOnce';
import {BookingCard} from '../components/BookingCard';
import {Icon} from '../components/Icon';
import {Pending} from '../components/Pending';
import {useLoaded} from '../hooks/useLoaded';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import {paths} from '../paths';

type Props = {
  steps: Steps;
  link: string;
  /** Missing after a reload, when the booking may have changed. */
  fresh?: Booked;
};

export function DoneStep({steps, link, fresh}: Props) {
  const {base, texts} = usePage();
  const loaded = useLoaded(
    useMemo(
      () => (fresh ? undefined : () => ask(base, 'booking.get', {link})),
      [base, link, fresh],
    ),
  );
  const booking = fresh?.booking ?? loaded.value;
  return (
    <div class="stack">
      {fresh?.isEarlier && (
        <p class="notice warning" role="alert">
          <Icon name="info" />
          {texts.booking.earlier}
        </p>
      )}
      {booking ? (
        <>
          <BookingCard link={link} booking={booking} />
          <a class="button soft" href={base + paths.manage(link)}>
            {texts.booking.manage}
          </a>
        </>
      ) : (
        <Pending {...loaded} />
      )}
      <button class="link" onClick={() => steps.go('start', {serviceIds: []})}>
        {texts.booking.again}
      </button>
    </div>
  );
}
