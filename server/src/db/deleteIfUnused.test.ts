import { startServer } from '@mizan/tests/server';

test.each(['products', 'parties', 'documents'])(
  'deleting one of the %s checks each foreign key through an index',
  async (table) => {
    const { db } = await startServer();

    const plan = db.$client.prepare(`explain query plan delete from ${table} where id = ''`).all();

    expect(plan.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
  },
);
