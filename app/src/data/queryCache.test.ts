import { QueryObserver } from '@tanstack/react-query';
import { createSqlDriver } from '../../../dev/createSqlDriver';
import { newId } from './ids';
import { openLocalDatabase } from './localDatabase';
import { createReloader, openQueryCache, PAGES, SERVER } from './queryCache';

async function openCache() {
  const database = await openLocalDatabase(createSqlDriver());
  const restart = () => openQueryCache(database, new AbortController().signal);
  return { client: await restart(), restart };
}

test("a day's invoices are kept up to a limit, and do not push out the dashboard", async () => {
  const { client, restart } = await openCache();
  client.setQueryData([SERVER, '/dashboard', {}], { sales: 1 });

  for (let count = 0; count < 300; count++) {
    client.setQueryData([SERVER, `/invoices/${newId()}`, {}], {});
  }

  const restarted = await restart();
  expect(restarted.getQueryCache().getAll()).toHaveLength(101);
  expect(restarted.getQueryData([SERVER, '/dashboard', {}])).toEqual({ sales: 1 });
});

test('a list that was scrolled far starts again with one page', async () => {
  const { client, restart } = await openCache();
  const key = [SERVER, '/invoices', {}, PAGES];

  client.setQueryData(key, { pages: ['first', 'second'], pageParams: ['', 'next'] });

  expect((await restart()).getQueryData(key)).toEqual({ pages: ['first'], pageParams: [''] });
});

test('a change during a load is shown by one more load', async () => {
  const { client } = await openCache();
  let sales = 1;
  function queryFn() {
    const answer = sales;
    return new Promise((resolve) => setImmediate(resolve, answer));
  }
  const screen = new QueryObserver(client, { queryKey: [SERVER, '/dashboard', {}], queryFn });
  screen.subscribe(() => undefined);

  sales = 2;
  await createReloader(client)();

  expect(screen.getCurrentResult().data).toBe(2);
});
