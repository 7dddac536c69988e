/** @jsxImportSource preact */
import {usePage} from '../hooks/usePage';
import type {Visit} from '../hooks/useVisit';
import {durationText, priceText} from '../wording';

export function Totals({visit: {services, quote}}: {visit: Visit}) {
  const {texts} = usePage();
  return (
    <p class="totals" role="status">
      {quote ? (
        <>
          <strong>{priceText(texts, quote)}</strong>{' '}
          <small>
            {`${durationText(texts, quote)} · ${services.map(({name}) => name).join(', ')}`}
          </small>
        </>
      ) : (
        texts.services[services.length > 0 ? 'apart' : 'none']
      )}
    </p>
  );
}
