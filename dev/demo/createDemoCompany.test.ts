import { startServer } from '@mizan/tests/server';
import { createDemoCompany } from './createDemoCompany';
import { demoEmails } from './team';

test("the demo company's owner signs in to a day with sales", async () => {
  const server = await startServer();
  createDemoCompany(server.services);

  const owner = await server.signIn(demoEmails.owner);

  expect((await owner.get('/dashboard')).today.sales).toBeGreaterThan(0);
});

test("the demo company's sales are in its audit log", async () => {
  const server = await startServer();
  createDemoCompany(server.services);

  const owner = await server.signIn(demoEmails.owner);

  expect((await owner.get('/audit-log')).items).toContainEqual(
    expect.objectContaining({ action: 'POST /invoices' }),
  );
});
