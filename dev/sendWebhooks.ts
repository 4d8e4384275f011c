import { ports } from './addresses';
import { sendFromDemoSite } from './demo/site';

// Acts as the demo company's website: sends an order and a message, then collects the replies.

const serverUrl = process.argv[2] ?? `http://localhost:${ports.server}`;

async function send(topic: string, content: object): Promise<void> {
  const response = await sendFromDemoSite(serverUrl, topic, content);
  console.log(`${topic}: ${response.status} ${await response.text()}`);
  if (!response.ok) process.exitCode = 1;
}

async function actAsWebsite(): Promise<void> {
  const serial = Date.now().toString(36).toUpperCase();
  const buyer = { customerName: 'مقهى الأصيل', phone: '+966 50 000 0101' };

  await send('orders', {
    ...buyer,
    externalRef: `W-${serial}`,
    items: [{ sku: 'TEA-250', qty: 2, price: 18.5 }],
    total: 37,
  });
  await send('messages', {
    ...buyer,
    externalRef: `M-${serial}`,
    threadRef: 'T-3',
    body: 'متى يصل طلبي؟',
  });
  await send('replies', { after: 0 });
}

actAsWebsite().catch(() => {
  console.error(`No answer from ${serverUrl}. Start it with "npm run dev".`);
  process.exitCode = 1;
});
