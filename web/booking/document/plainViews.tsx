/** @jsxImportSource preact */
import {compact} from 'es-toolkit';
import type {ComponentChildren} from 'preact';
import type {Salon} from '../../../src/domain/model/salon';
import {formatPhone} from '../../../src/domain/phones';
import page from '../../../src/i18n/locales/hu/page.json';
import {type Look, Verdict} from '../components/Verdict';
import {paths} from '../paths';
import {Mark} from './artwork';
import type {View} from './Document';
import {Hero} from './Hero';
import {placeOf} from './salonFacts';

export type NoticeName = keyof typeof page.notices;

const LOOKS: Record<NoticeName, Look> = {
  home: {icon: 'calendar', tone: 'accent'},
  unknownSalon: {icon: 'pin', tone: 'neutral'},
  unknownLink: {icon: 'clock', tone: 'neutral'},
  noServices: {icon: 'calendar', tone: 'neutral'},
  tooMany: {icon: 'clock', tone: 'warning'},
  fault: {icon: 'info', tone: 'warning'},
};

function Plain({children}: {children: ComponentChildren}) {
  return (
    <div class="narrow">
      <Hero>
        <h1 class="brand">
          <Mark width={44} />
          {page.brand}
        </h1>
      </Hero>
      <div class="column sheets">
        <main class="card stack">{children}</main>
      </div>
    </div>
  );
}

export function Notice({name}: {name: NoticeName}) {
  const {title, hint} = page.notices[name];
  return (
    <Verdict {...LOOKS[name]}>
      <h2>{title}</h2>
      <p>{hint}</p>
    </Verdict>
  );
}

/** The notice's button, if it has one, leads to `href` or loads the page again. */
export function noticeView(name: NoticeName, href = ''): View {
  const notice = page.notices[name];
  return {
    title: `${notice.title} – ${page.brand}`,
    body: (
      <Plain>
        <Notice name={name} />
        {'action' in notice && (
          <a class="button" href={href}>
            {notice.action}
          </a>
        )}
      </Plain>
    ),
  };
}

const controllerOf = (salon: Salon) =>
  compact([
    salon.name,
    placeOf(salon),
    salon.phone && formatPhone(salon.phone),
  ]).join(' · ');

export function privacyView(base: string, salon?: Salon): View {
  const texts = page.privacy;
  return {
    title: `${texts.title} – ${salon?.name ?? page.brand}`,
    slug: salon?.slug,
    body: (
      <Plain>
        <h2>{texts.title}</h2>
        <section>
          <h3>{texts.controllerTitle}</h3>
          <p>{texts.controller}</p>
        </section>
        {salon && <p class="notice">{controllerOf(salon)}</p>}
        {texts.sections.map(({title, text}) => (
          <section key={title}>
            <h3>{title}</h3>
            <p>{text}</p>
          </section>
        ))}
        {salon && (
          <a class="button soft" href={base + paths.salon(salon.slug)}>
            {texts.back}
          </a>
        )}
      </Plain>
    ),
  };
}
