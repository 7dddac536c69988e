/** @jsxImportSource preact */
import type {Loaded} from '../hooks/useLoaded';
import {usePage} from '../hooks/usePage';
import {FailureNotice} from './FailureNotice';
import {Skeleton} from './Skeleton';

/** Stands in for what has not loaded, or could not. */
export function Pending({failure, reload}: Loaded<unknown>) {
  const {texts} = usePage();
  if (!failure) return <Skeleton />;
  // Any other answer means that the page itself is out of date.
  const retry =
    failure.code === 'unreachable' ? reload : () => location.reload();
  return (
    <>
      <FailureNotice failure={failure} />
      <button class="button soft" onClick={retry}>
        {texts.retry}
      </button>
    </>
  );
}
