/** @jsxImportSource preact */
import {quoteFor} from '../../../src/domain/guest/quote';
import {usePage} from '../hooks/usePage';
import type {Visit} from '../hooks/useVisit';
import {priceText} from '../wording';
import {Avatar} from './Avatar';
import {Strip} from './Strip';

type Props = {visit: Visit; onPick: (staffId: string) => void};

export function MemberPicker({visit, onPick}: Props) {
  const {texts} = usePage();
  const {services, able} = visit;
  const [least, most] = quoteFor(services, able)?.priceHuf ?? [];
  return (
    <Strip kind="members" label={texts.time.member} chosen={visit.member?.id}>
      {[undefined, ...able].map(member => {
        const quote = member && quoteFor(services, [member]);
        return (
          <label class="option" key={member?.id ?? ''}>
            <input
              type="radio"
              name="member"
              checked={member === visit.member}
              onChange={() => onPick(member?.id ?? '')}
            />
            <span class="member">
              <Avatar member={member} />
              <span>
                {member?.name ?? texts.time.anyone}{' '}
                {quote && least !== most && (
                  <small>{priceText(texts, quote)}</small>
                )}
              </span>
            </span>
          </label>
        );
      })}
    </Strip>
  );
}
