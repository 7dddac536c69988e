import {chunk} from 'es-toolkit';
import fc from 'fast-check';
import {checkSheets} from '../../functions/src/data/checkSheets';
import {salonData} from '../../functions/src/data/collections';
import {WEEKDAYS} from '../../src/domain/time';
import {checkEverything} from '../support/history/checks';
import {diaryModel, REMINDERS_MIN, SERVICES} from '../support/history/model';
import {rolls, STEPS} from '../support/history/steps';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

// A long run: HISTORY_STEPS=3000 HISTORY_SEED=7 npm test -- history
const TOTAL_STEPS = Number(process.env.HISTORY_STEPS ?? 150);
const SEED = Number(process.env.HISTORY_SEED ?? 1);

/** Before spring's clock change, autumn's at a month's end, and New Year. */
const FIRST_DAYS = ['2027-03-27', '2027-10-30', '2027-12-30'];
const STEPS_PER_SALON = Math.min(
  200,
  Math.ceil(TOTAL_STEPS / FIRST_DAYS.length),
);
const TIMEOUT_MS = 600_000;

const server = withServer();

async function openWorld(round) {
  const now = {date: FIRST_DAYS[round % FIRST_DAYS.length], time: '09:07'};
  server.clock.set(now.date, now.time);
  const salon = await openSalon(server, {
    services: SERVICES,
    hours: WEEKDAYS.map(weekday => ({
      weekday,
      isOpen: true,
      from: '00:00',
      to: '24:00',
    })),
  });
  const autoConfirm = round % 2 === 1;
  await salon.owner.call('settings.update', {
    autoConfirm,
    minNoticeMin: 0,
    reminderOffsetsMin: REMINDERS_MIN,
  });
  const staffIds = [salon.owner.id, (await salon.addMember()).id];
  const clientIds = ['c1', 'c2', 'c3', 'c4'];
  for (const id of clientIds) await salon.addClient({id});
  return {
    server,
    salon,
    model: diaryModel(),
    now,
    autoConfirm,
    staffIds,
    clientIds,
    steps: 0,
  };
}

const histories = chunk(
  fc.sample(rolls, {seed: SEED, numRuns: TOTAL_STEPS, unbiased: true}),
  STEPS_PER_SALON,
);

test.each([...histories.entries()])(
  `random history %i of seed ${SEED} agrees with a plain model at every step`,
  async (round, history) => {
    const world = await openWorld(round);
    let changes = 0;
    for (const roll of history) {
      world.steps += 1;
      server.clock.set(world.now.date, world.now.time);
      const [, take] = STEPS[roll.step];
      try {
        if (await take(world, roll)) changes += 1;
        await checkEverything(world, roll);
      } catch (cause) {
        throw new Error(
          `Step ${world.steps}: ${JSON.stringify([world.now, roll])}`,
          {cause},
        );
      }
    }
    expect(changes).toBeGreaterThan(history.length / 3);
    const {wrong} = await checkSheets(salonData(server.db, world.salon.id));
    expect(wrong).toEqual([]);
  },
  TIMEOUT_MS,
);
