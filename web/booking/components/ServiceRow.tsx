/** @jsxImportSource preact */
import type {MenuService} from '../../../src/domain/guest/menu';
import type {Quote} from '../../../src/domain/guest/quote';
import {PARAMS} from '../choice';
import {usePage} from '../hooks/usePage';
import {durationText, priceText} from '../wording';

type Props = {service: MenuService; quote: Quote; checked: boolean};

export function ServiceRow({service, quote, checked}: Props) {
  const {texts} = usePage();
  return (
    <label class="option">
      <input
        type="checkbox"
        name={PARAMS.serviceIds}
        value={service.id}
        checked={checked}
      />
      <span class="service">
        <b>{service.name}</b> <small>{durationText(texts, quote)}</small>{' '}
        <strong>{priceText(texts, quote)}</strong>
      </span>
    </label>
  );
}
