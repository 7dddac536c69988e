/** @jsxImportSource preact */
import {usePage} from '../hooks/usePage';
import {CallButton} from './CallButton';
import {Verdict} from './Verdict';

export function NoTimes() {
  const {texts} = usePage();
  return (
    <>
      <Verdict icon="calendar" tone="neutral">
        <h3>{texts.time.noneTitle}</h3>
        <p>{texts.time.noneHint}</p>
      </Verdict>
      <CallButton />
    </>
  );
}
