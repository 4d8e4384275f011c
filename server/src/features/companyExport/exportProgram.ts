import { pipeline } from 'node:stream/promises';
import { createContext } from '../../context';
import { databaseIn, filesIn } from '../../dataDir';
import { openForReading } from '../../db/database';
import { openFileStore } from '../../fileStore';
import { runProgram } from '../../operatorError';
import { exportCompany } from './exportCompany';

runProgram('The export failed:', async () => {
  const [dataDir = '', ownerId = ''] = process.argv.slice(2);
  const db = openForReading(databaseIn(dataDir));
  const context = createContext({ db, clock: () => new Date() }, ownerId);
  await pipeline(exportCompany(context, openFileStore(filesIn(dataDir))), process.stdout);
});
