// `npm run simulate -- 1 2000` runs a range of seeds. Given one seed, it tells a failure's story.
import { mock } from 'node:test';
import { prepareCompany } from './company';
import { simulate } from './simulate';

async function run(first = 1, last = first) {
  const company = await prepareCompany();
  mock.timers.enable({ apis: ['setTimeout'] });
  let failures = 0;

  for (let seed = first; seed <= last; seed++) {
    const failure = await simulate(company, seed, (ms) => mock.timers.tick(ms));
    if (!failure) continue;
    failures++;
    if (first === last) console.log(failure.story.join('\n'));
    console.log(`Seed ${seed}: ${failure.problems.join('; ')}`);
  }
  console.log(`${failures} of ${last - first + 1} seeds failed`);
  process.exitCode = failures > 0 ? 1 : 0;
}

void run(...process.argv.slice(2).map(Number));
