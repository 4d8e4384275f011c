import { constants, setPriority } from 'node:os';
import { parseArgs } from 'node:util';
import { runProgram } from '../operatorError';
import { readFolders } from '../settings';
import { backUp } from './backUp';

runProgram('The backup failed:', async () => {
  const { values } = parseArgs({ options: { scheduled: { type: 'boolean' } } });
  // Sales come first for the processor.
  setPriority(constants.priority.PRIORITY_LOW);

  const occasion = values.scheduled ? 'scheduled' : 'manual';
  const { file, lostPhotos } = await backUp(readFolders(process.env), occasion, new Date());
  for (const name of lostPhotos) console.error(`The photo ${name} is missing or damaged.`);
  console.log(file);
});
