/** @jsxImportSource preact */
import type {RefusalCode} from '../../../src/domain/refusal';
import type {Failure} from '../api';
import {usePage} from '../hooks/usePage';
import {failureText} from '../wording';
import {CallButton} from './CallButton';
import {Icon} from './Icon';

/** What a guest can get past without the salon's help. */
const PASSING: RefusalCode[] = [
  'unreachable',
  'busy',
  'slot_taken',
  'price_changed',
  'too_many',
];

const reveal = (notice: Element | null) =>
  notice?.scrollIntoView({block: 'nearest'});

export function FailureNotice({failure}: {failure?: Failure}) {
  const {texts} = usePage();
  if (!failure) return null;
  return (
    <>
      <p class="notice warning" role="alert" ref={reveal}>
        <Icon name="info" />
        {failureText(texts, failure)}
      </p>
      {!PASSING.includes(failure.code) && <CallButton />}
    </>
  );
}
