import { openShop } from '@mizan/tests/shop';
import { connectSite } from '@mizan/tests/website';

async function shopWithThread(message = {}) {
  const shop = await openShop();
  const site = await connectSite(shop);
  const thread = await site.message(message);
  const path = `/message-threads/${thread.id}`;
  return {
    shop,
    site,
    thread,
    reply: (body = 'نعم، متوفر.', member = shop) => member.post(`${path}/messages`, { body }),
    markHandled: (seen = {}) => shop.post(`${path}/handled`, seen),
    read: async (member = shop) => (await member.get(`${path}/messages`)).items,
  };
}

test('messages with one threadRef make one thread, newest first', async () => {
  const { site, read } = await shopWithThread({ body: 'الأولى' });

  await site.message({ body: 'الثانية' });
  await site.message({ body: 'في محادثة أخرى', threadRef: 'T-2' });

  expect(await read()).toMatchObject([{ body: 'الثانية' }, { body: 'الأولى' }]);
});

test('a new message reopens a handled thread', async () => {
  const { site, markHandled } = await shopWithThread();
  expect((await markHandled()).handled).toBe(true);

  expect((await site.message()).handled).toBe(false);
});

test('a repeated message is not stored, announced or reopened again', async () => {
  const { shop, site, markHandled, read } = await shopWithThread({ externalRef: 'same' });
  await markHandled();

  const thread = await site.message({ externalRef: 'same' });

  expect(thread.handled).toBe(true);
  expect(await read()).toHaveLength(1);
  expect(await shop.notifications()).toHaveLength(1);
});

test('a message that the user has not seen is not marked handled', async () => {
  const { site, thread, markHandled } = await shopWithThread();

  await site.message();

  await expect(markHandled({ lastMessageId: thread.lastMessageId })).rejects.toMatchObject({
    code: 'newerMessage',
  });
});

test('the list of unhandled threads leaves out the handled', async () => {
  const { shop, site, markHandled } = await shopWithThread();
  const open = await site.message({ threadRef: 'T-2' });

  await markHandled();

  expect((await shop.get('/message-threads', { handled: 'false' })).items).toMatchObject([
    { id: open.id },
  ]);
});

test('a thread keeps its phone, and finds a customer who is added later', async () => {
  const { shop, site } = await shopWithThread({ phone: '+966 50 000 0123' });
  const customer = await shop.addCustomer({ phone: '٠٥٠٠٠٠٠١٢٣' });

  const thread = await site.message({ phone: undefined });

  expect(thread.customer.id).toBe(customer.id);
});

test('a reply waits until the website has collected it', async () => {
  const { site, reply, read } = await shopWithThread();
  await reply('نعم');
  expect((await read())[0].collectedAt).toBeNull();

  const { items } = await site.collectReplies();

  expect(items).toMatchObject([{ threadRef: 'T-1', body: 'نعم' }]);
  expect((await read())[0].collectedAt).toBe('2027-03-10T09:00:00.000Z');
});

test('the cursor leaves out replies that the website already has', async () => {
  const { site, reply } = await shopWithThread();
  await reply('الأول');
  const { nextCursor } = await site.collectReplies();

  await reply('الثاني');

  expect((await site.collectReplies(nextCursor)).items).toMatchObject([{ body: 'الثاني' }]);
});

test('a website that lost an answer gets the reply again', async () => {
  const { site, reply } = await shopWithThread();
  await reply();
  await site.collectReplies();

  expect((await site.collectReplies()).items).toHaveLength(1);
});

test("a website collects none of another's replies", async () => {
  const { shop, reply } = await shopWithThread();
  await reply();

  expect((await (await connectSite(shop)).collectReplies()).items).toEqual([]);
});

test('a reply that no website could collect is refused', async () => {
  const { shop, site, reply } = await shopWithThread();

  await shop.delete(`/website-connections/${site.id}`);

  await expect(reply()).rejects.toMatchObject({ code: 'connectionRemoved' });
});

test("staff neither read nor answer another branch's thread", async () => {
  const { shop, reply, read } = await shopWithThread();
  const elsewhere = await shop.hire('staff', { branchIds: [(await shop.addBranch()).id] });

  await expect(read(elsewhere)).rejects.toMatchObject({ status: 403 });
  await expect(reply('نعم', elsewhere)).rejects.toMatchObject({ status: 403 });
  expect((await elsewhere.get('/message-threads')).items).toEqual([]);
});

test("another company's thread is not found", async () => {
  const { shop, read } = await shopWithThread();

  await expect(read(await openShop({ server: shop.server }))).rejects.toMatchObject({
    status: 404,
  });
});
