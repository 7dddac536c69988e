import {execFile} from 'node:child_process';
import {checkSheets} from '../../functions/src/data/checkSheets';
import {salonData} from '../../functions/src/data/collections';
import {fromRoot} from '../../scripts/support/paths';
import {openSalon} from '../support/salon';
import {withServer} from '../support/withServer';

const server = withServer();

const runScript = (...words) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [
        '--import',
        'tsx',
        'scripts/operator/sheets.ts',
        server.projectId,
        ...words,
      ],
      {cwd: fromRoot(), env: process.env},
      (error, stdout) =>
        resolve({code: error?.code ?? 0, lines: stdout.trim().split('\n')}),
    ),
  );

test('the operator’s script finds lost, garbled and stray sheets, and rebuilds them', async () => {
  const salon = await openSalon(server);
  await salon.book({recurrence: {intervalWeeks: 5, count: 3}});
  await salon.setStatus(await salon.book({date: '2027-07-01'}), 'cancelled');
  const sound = await salon.stored('monthSheets');

  const ids = ['03', '04', '09'].map(
    month => `${salon.owner.id}_2027-${month}`,
  );
  const [lost, garbled, stray] = ids.map(id =>
    server.db.doc(`salons/${salon.id}/monthSheets/${id}`),
  );
  await lost.delete();
  await garbled.set({times: '[['});
  await stray.set({...sound[0], month: '2027-09'});
  const damaged = await salon.stored('monthSheets');
  const report = verdict => [
    ...ids.map(id => `${verdict}: ${id}`),
    `${salon.slug}: 5 checked, 3 ${verdict}`,
  ];

  expect(await runScript(salon.slug)).toEqual({
    code: 1,
    lines: report('wrong'),
  });
  expect(await salon.stored('monthSheets')).toEqual(damaged);

  const menu = () => server.guestCall('menu.get', {slug: salon.slug});
  await menu();
  await server.db
    .doc(`salons/${salon.id}/staff/${salon.owner.id}`)
    .update({name: 'Mentett Rita'});
  expect(await runScript(salon.slug, 'rebuild')).toEqual({
    code: 0,
    lines: report('rebuilt'),
  });
  expect((await menu()).team).toMatchObject([{name: 'Mentett Rita'}]);
  expect(await salon.stored('monthSheets')).toEqual([
    ...sound,
    expect.objectContaining({month: '2027-09', ids: '[]'}),
  ]);
});

test('a rebuild loses no booking that is made while it runs', async () => {
  const salon = await openSalon(server);
  const data = salonData(server.db, salon.id);
  const {clientId} = await salon.book();
  await data.monthSheets.doc(`${salon.owner.id}_2027-03`).delete();

  async function work() {
    for (const time of ['11:00', '12:00', '13:00'])
      await salon.book({clientId, time});
  }
  await Promise.all([work(), checkSheets(data, {rebuild: true})]);

  expect(await checkSheets(data)).toEqual({checked: 1, wrong: []});
  const [{ids}] = await salon.stored('monthSheets');
  expect(JSON.parse(ids)).toHaveLength(4);
});
