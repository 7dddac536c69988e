/** @jsxImportSource preact */
import {usePage} from '../hooks/usePage';
import {fill} from '../wording';
import {Icon} from './Icon';

export function CallButton() {
  const {texts, salon} = usePage();
  return (
    salon.phone && (
      <a class="button soft" href={`tel:${salon.phone.e164}`}>
        <Icon name="phone" />
        {fill(texts.call, {phone: salon.phone.text})}
      </a>
    )
  );
}
