import {z} from 'zod';
import {checkSheets} from '../../functions/src/data/checkSheets';
import {renewRevisions} from '../../functions/src/data/revisions';
import {slugInput} from '../../src/domain/slug';
import {runCommand, SetupError} from '../support/command';
import {findSalon} from './findSalon';

const USAGE = `Checks a salon's month sheets against its bookings, and can rebuild the wrong ones.
Usage: npm run sheets -- <project id> <salon's slug> [rebuild]`;

const commandLine = z.tuple([
  z.string(),
  slugInput,
  z.literal('rebuild').optional(),
]);

runCommand(async () => {
  const {data: given} = commandLine.safeParse(process.argv.slice(2));
  if (!given) throw new SetupError(USAGE);
  const [projectId, slug, action] = given;
  const rebuild = action === 'rebuild';

  const data = await findSalon(projectId, slug);
  const {checked, wrong} = await checkSheets(data, {rebuild});
  // A rebuild follows a restore or an edit by hand, which no instance saw.
  if (rebuild) await renewRevisions(data);
  const verdict = rebuild ? 'rebuilt' : 'wrong';
  for (const id of wrong) console.log(`${verdict}: ${id}`);
  console.log(`${slug}: ${checked} checked, ${wrong.length} ${verdict}`);
  return wrong.length > 0 && !rebuild ? 1 : 0;
});
