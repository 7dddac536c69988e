/** @jsxImportSource preact */
import {usePage} from '../hooks/usePage';

export function Skeleton({asStep = false}: {asStep?: boolean}) {
  const {texts} = usePage();
  return (
    <div class={asStep ? 'skeleton later' : 'skeleton'} role="status">
      <span class="unseen">{texts.loading}</span>
    </div>
  );
}
