import path from 'node:path';
import { parseArgs } from 'node:util';
import { OperatorError, runProgram } from '../operatorError';
import { readFolders } from '../settings';
import { listBackups } from './backupFolder';
import { restore, type Restored } from './restore';

const USAGE = 'Name one backup: npm run restore -- FILE [--last invoice=1042] [--despite-problems]';

runProgram('Nothing was restored:', async () => {
  const { DATA_DIR, BACKUP_DIR } = readFolders(process.env);
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { last: { type: 'string', multiple: true }, 'despite-problems': { type: 'boolean' } },
  });
  const [file, another] = positionals;
  if (another) throw new OperatorError(USAGE);
  if (!file) {
    // Options with no file are a restore that was meant, so it must not seem to succeed.
    if (Object.keys(values).length > 0) throw new OperatorError(USAGE);
    return printBackups(BACKUP_DIR);
  }

  report(
    await restore({
      dataDir: DATA_DIR,
      // npm runs scripts in the project's root, and says here where the command was typed.
      backup: path.resolve(process.env.INIT_CWD ?? '', file),
      now: new Date(),
      lastNumbers: values.last,
      despiteProblems: values['despite-problems'],
    }),
  );
});

function printBackups(folder: string): void {
  const files = listBackups(folder).map((backup) => backup.file);
  console.log(files.length > 0 ? [...files, USAGE].join('\n') : `${folder} has no backups.`);
}

function report({ problems, nextNumbers, replacedIn }: Restored): void {
  console.log(problems.length > 0 ? 'Restored, with problems:' : 'Restored. The books agree.');
  for (const problem of problems) console.log(`  ${problem}`);
  if (replacedIn) console.log(`The replaced database is in ${replacedIn}`);

  console.log('The next numbers are:');
  for (const { owner, series, next } of nextNumbers) console.log(`  ${owner} ${series} ${next}`);
  // Always, since the replaced database may be an empty one or an earlier try at restoring.
  console.log('If later ones were handed out, restore again with --last before starting.');
}
