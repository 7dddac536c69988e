import express, {type Request, type RequestHandler} from 'express';

import {guestView} from '../../../src/domain/guest/guestBooking';
import {linkInput} from '../../../src/domain/operations/guest';
import {refuse} from '../../../src/domain/refusal';
import {toLocal} from '../../../src/domain/salonClock';
import {salonDay} from '../../../src/domain/schedule/hours';
import {slugInput} from '../../../src/domain/slug';
import {parseChoice, queryOf} from '../../../web/booking/choice';
import type {View} from '../../../web/booking/document/Document';
import {
  noticeView,
  privacyView,
} from '../../../web/booking/document/plainViews';
import {
  bookingView,
  manageView,
  type Setting,
} from '../../../web/booking/document/salonViews';
import {paths} from '../../../web/booking/paths';
import type {Context} from '../context';
import {manageUrl} from '../data/manageLinks';
import type {SalonScope} from '../data/salonScope';
import {atSlug} from '../data/slugs';
import type {CallerLimit} from '../gate/callerLimit';
import {checked} from '../gate/input';
import {openLink} from '../handlers/guest/manage';
import {readMenu} from '../handlers/guest/reads';
import {basePath} from './basePath';
import {calendarFile} from './calendarFile';
import {sendView} from './sendView';

type MakeView = (context: Context, request: Request) => View | Promise<View>;

const slugOf = ({params}: Request) => checked(slugInput, params.slug);

async function readSetting(
  {context, data, read}: SalonScope,
  request: Request,
): Promise<Setting> {
  const {date} = toLocal(context.clock());
  const [salon, exception] = await Promise.all([
    read.salon(),
    read.find(data.exceptionDays.doc(date)),
  ]);
  const exceptionDays = exception ? [exception] : [];
  return {
    salon,
    today: salonDay({hours: salon.hours, exceptionDays, absences: []}, date),
    base: basePath(context),
    // Leaves out what is not ours, such as the long ids that Facebook adds.
    query: queryOf(parseChoice(request.url.split('?')[1] ?? '')),
  };
}

const salonPage: MakeView = (context, request) =>
  atSlug(context, slugOf(request), async scope => {
    const [setting, menu] = await Promise.all([
      readSetting(scope, request),
      readMenu(scope),
    ]);
    return bookingView(setting, menu, context.settings().publicUrl);
  });

const managePage: MakeView = async (context, request) => {
  const link = checked(linkInput, request.params.link);
  const {scope, appointment} = await openLink(context, link);
  const booking = guestView(appointment, context.clock());
  return manageView(await readSetting(scope, request), {link, booking});
};

const privacyPage: MakeView = async (context, request) => {
  const salon = request.params.slug
    ? await atSlug(context, slugOf(request), ({read}) => read.salon())
    : undefined;
  return privacyView(basePath(context), salon);
};

const homePage: MakeView = context =>
  noticeView('home', basePath(context) + paths.deskApp);

const caching =
  (rule: string): RequestHandler =>
  (_, response, next) => {
    response.set('Cache-Control', rule);
    next();
  };

export function guestPages(context: Context, limit: CallerLimit) {
  const page =
    (makeView: MakeView): RequestHandler =>
    async (request, response) =>
      sendView(context, response, await makeView(context, request));

  return express
    .Router()
    .use(async (request, _, next) => {
      await limit(request);
      next();
    })
    .use(caching('no-cache'))
    .use(paths.manage(''), caching('no-store'))
    .get('/', page(homePage))
    .get([paths.privacy(), paths.privacy(':slug')], page(privacyPage))
    .get(paths.manage(':link'), page(managePage))
    .get(paths.calendar(':link'), async (request, response) => {
      const link = checked(linkInput, request.params.link);
      const {appointment} = await openLink(context, link);
      const file = await calendarFile(appointment, manageUrl(context, link));
      response.type('ics').send(file);
    })
    .get(paths.salon(':slug'), page(salonPage))
    .use(() => refuse('salon_not_found'));
}
