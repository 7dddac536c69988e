import {z} from 'zod';
import {allowanceRef} from '../../functions/src/messaging/limits/allowance';
import {slugInput} from '../../src/domain/slug';
import {runCommand, SetupError} from '../support/command';
import {findSalon} from './findSalon';

const USAGE = `Shows or sets the SMS segments that a salon may use in a month.
Usage: npm run allowance -- <project id> <salon's slug> [<segments> | default]`;

const commandLine = z.tuple([
  z.string(),
  slugInput,
  z
    .string()
    .regex(/^(\d{1,7}|default)$/)
    .optional(),
]);

runCommand(async () => {
  const {data: given} = commandLine.safeParse(process.argv.slice(2));
  if (!given) throw new SetupError(USAGE);
  const [projectId, slug, wanted] = given;

  const ref = allowanceRef({data: await findSalon(projectId, slug)});
  if (wanted === 'default') await ref.delete();
  else if (wanted) await ref.set({segments: Number(wanted)});

  const own = (await ref.get()).data();
  console.log(
    `${slug}: ${own ? `${own.segments} segments a month` : 'the default allowance'}`,
  );
  return 0;
});
