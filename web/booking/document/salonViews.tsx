/** @jsxImportSource preact */
import type {ComponentChildren} from 'preact';
import {formatSpan} from '../../../src/domain/format';
import type {Menu} from '../../../src/domain/guest/menu';
import type {Salon} from '../../../src/domain/model/salon';
import {formatPhone} from '../../../src/domain/phones';
import type {SalonDay} from '../../../src/domain/schedule/hours';
import {addDays} from '../../../src/domain/time';
import page from '../../../src/i18n/locales/hu/page.json';
import {
  type Boot,
  BOOT_ID,
  type LinkedBooking,
  type Page,
  ROOT_ID,
} from '../boot';
import {CallButton} from '../components/CallButton';
import {Icon} from '../components/Icon';
import {Flow} from '../Flow';
import {PageContext} from '../hooks/usePage';
import {paths} from '../paths';
import {fill} from '../wording';
import {PREVIEW_SIZE} from './artwork';
import type {View} from './Document';
import {Hero} from './Hero';
import {Notice} from './plainViews';
import {placeOf} from './salonFacts';
import {SalonInfo} from './SalonInfo';

const texts = page.salon;

/** A salon as one request finds it. Only what `pageOf` picks is sent as data. */
export type Setting = {
  salon: Salon;
  today: SalonDay;
  base: string;
  query: string;
};

const pageOf = ({salon, today, base}: Setting): Page => ({
  texts: page.flow,
  base,
  salon: {
    slug: salon.slug,
    phone: salon.phone
      ? {e164: salon.phone, text: formatPhone(salon.phone)}
      : null,
    autoConfirm: salon.settings.autoConfirm,
    bookable: {
      from: today.date,
      to: addDays(today.date, salon.settings.horizonDays),
    },
  },
});

function Frame({
  salon,
  today,
  children,
}: Setting & {children: ComponentChildren}) {
  return (
    <>
      <Hero>
        <p class="eyebrow">{texts.types[salon.type]}</p>
        <h1>{salon.name}</h1>
        <p class="facts">
          <span class="fact">
            <Icon name="pin" />
            {placeOf(salon)}
          </span>
          <span class="fact">
            <Icon name="clock" />
            {today.open
              ? fill(texts.openToday, {hours: formatSpan(today.open)})
              : texts.closedToday}
          </span>
        </p>
      </Hero>
      <div class="column sheets">
        <main class="card stack">{children}</main>
        <SalonInfo salon={salon} today={today} />
      </div>
    </>
  );
}

function Live({subject, ...setting}: Setting & Pick<Boot, 'subject'>) {
  const boot: Boot = {page: pageOf(setting), query: setting.query, subject};
  // Without a "<" no text in it can close the element.
  const json = JSON.stringify(boot).replaceAll('<', '\\u003c');
  return (
    <Frame {...setting}>
      <noscript>{texts.needsScript}</noscript>
      <div id={ROOT_ID}>
        <Flow {...boot} />
      </div>
      <script
        id={BOOT_ID}
        type="application/json"
        dangerouslySetInnerHTML={{__html: json}}
      />
    </Frame>
  );
}

function NoServices(setting: Setting) {
  return (
    <Frame {...setting}>
      <Notice name="noServices" />
      <PageContext.Provider value={pageOf(setting)}>
        <CallButton />
      </PageContext.Provider>
    </Frame>
  );
}

function LinkPreview({salon, publicUrl}: {salon: Salon; publicUrl: string}) {
  const url = publicUrl + paths.salon(salon.slug);
  const description = fill(texts.description, {
    type: texts.types[salon.type],
    place: placeOf(salon),
  });
  const graph = {
    type: 'website',
    locale: 'hu_HU',
    title: fill(texts.title, {name: salon.name}),
    description,
    url,
    image: publicUrl + paths.preview,
    'image:width': String(PREVIEW_SIZE.width),
    'image:height': String(PREVIEW_SIZE.height),
  };
  return (
    <>
      <link rel="canonical" href={url} />
      <meta name="description" content={description} />
      {Object.entries(graph).map(([name, content]) => (
        <meta key={name} property={`og:${name}`} content={content} />
      ))}
    </>
  );
}

export function bookingView(
  setting: Setting,
  menu: Menu,
  publicUrl: string,
): View {
  const {salon} = setting;
  const isLive = menu.services.length > 0;
  return {
    title: fill(texts.title, {name: salon.name}),
    preview: <LinkPreview salon={salon} publicUrl={publicUrl} />,
    slug: salon.slug,
    hues: menu.team.map(({color}) => color),
    isLive,
    body: isLive ? (
      <Live {...setting} subject={{menu}} />
    ) : (
      <NoServices {...setting} />
    ),
  };
}

export const manageView = (setting: Setting, linked: LinkedBooking): View => ({
  title: fill(texts.manageTitle, {name: setting.salon.name}),
  slug: setting.salon.slug,
  isLive: true,
  body: <Live {...setting} subject={linked} />,
});
