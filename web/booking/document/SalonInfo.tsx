/** @jsxImportSource preact */
import {formatSpan, formatWeekday} from '../../../src/domain/format';
import type {Salon} from '../../../src/domain/model/salon';
import {formatPhone} from '../../../src/domain/phones';
import type {SalonDay} from '../../../src/domain/schedule/hours';
import {weekdayOf, WEEKDAYS} from '../../../src/domain/time';
import page from '../../../src/i18n/locales/hu/page.json';
import {Icon} from '../components/Icon';
import {deadlineText, placeOf} from './salonFacts';

const texts = page.salon;

type Props = {salon: Salon; today: SalonDay};

function Hours({salon, today}: Props) {
  return (
    <dl class="hours">
      {WEEKDAYS.map(weekday => {
        const day = salon.hours.find(each => each.weekday === weekday);
        const isToday = weekday === weekdayOf(today.date);
        const open = isToday ? today.open : day?.isOpen && day;
        return (
          <div key={weekday} class={isToday ? 'now' : undefined}>
            <dt>{formatWeekday(weekday)}</dt>
            <dd>{open ? formatSpan(open) : texts.closed}</dd>
          </div>
        );
      })}
    </dl>
  );
}

export function SalonInfo({salon, today}: Props) {
  return (
    <aside class="card info" aria-label={texts.about}>
      <section>
        <h2>{texts.contact}</h2>
        <p class="fact">
          <Icon name="pin" />
          {placeOf(salon)}
        </p>
        {salon.phone && (
          <a class="fact link" href={`tel:${salon.phone}`}>
            <Icon name="phone" />
            {formatPhone(salon.phone)}
          </a>
        )}
      </section>
      <section>
        <h2>{texts.hours}</h2>
        <Hours salon={salon} today={today} />
      </section>
      <section>
        <h2>{texts.rules}</h2>
        {salon.houseRules && <p class="rules">{salon.houseRules}</p>}
        <p>{deadlineText(salon)}</p>
      </section>
    </aside>
  );
}
