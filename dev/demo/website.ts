import type { WebsiteConnection } from '@mizan/domain/api/websiteConnections';
import { listReplies, markCollected } from '../../server/src/features/messages/collectReplies';
import {
  receiveMessage,
  type IncomingMessage,
} from '../../server/src/features/messages/receiveMessage';
import { getOrder } from '../../server/src/features/orders/queries';
import { receiveOrder } from '../../server/src/features/orders/receiveOrder';
import { readCustomOrder } from '../../server/src/features/webhooks/custom';
import { noteAccepted } from '../../server/src/features/webhooks/deliveries';
import { commands } from './commands';
import { demoSite } from './site';
import type { Demo } from './team';

const cafe = { customerName: 'مقهى الأصيل', phone: '+966500000101' };
const hotel = { customerName: 'فندق واحة الرياض', phone: '+966500000103' };
const bakery = { customerName: 'مخبز الريف', phone: '0500000121' };
const office = { customerName: 'مكتب المدى الهندسي', phone: '0500000122' };

export function runTheWebsite(demo: Demo): void {
  const site = demo.act(demo.owner, 7, (context) =>
    commands.addConnection(context, { ...demoSite, kind: 'custom', branchId: demo.mainBranchId }),
  );
  takeOrders(demo, site);
  answerMessages(demo, site);
}

function takeOrders(demo: Demo, site: WebsiteConnection): void {
  const arrive = (daysAgo: number, body: object): string =>
    demo.act(demo.owner, daysAgo, (context) => {
      noteAccepted(context, site.id);
      return receiveOrder(context, site, readCustomOrder(body, { ...site, currency: 'SAR' })).id;
    });
  const honey = { sku: 'HON-SDR', qty: 1, price: 218.5 };
  const dates = { sku: 'DAT-SUK', qty: 2, price: 74.75 };
  const coffee = { sku: 'COF-HAR', qty: 1.5, price: 71.3 };
  const giftBox = { sku: 'GIFT-01', name: 'صندوق هدايا التمور', qty: 1, price: 120 };

  const rejected = arrive(5, { externalRef: 'W-1037', ...office, items: [honey], total: 218.5 });
  demo.act(demo.manager, 5, (context) =>
    commands.decideOrder(context, { status: 'rejected' }, rejected),
  );

  invoice(demo, arrive(2, { externalRef: 'W-1038', ...hotel, items: [dates], total: 149.5 }));

  const accepted = arrive(1, { externalRef: 'W-1039', ...office, items: [coffee], total: 106.95 });
  demo.act(demo.cashier, 1, (context) =>
    commands.decideOrder(context, { status: 'accepted' }, accepted),
  );

  arrive(0.1, { externalRef: 'W-1040', ...bakery, items: [giftBox, dates], total: 269.5 });
  arrive(0.02, {
    externalRef: 'W-1041',
    ...cafe,
    items: [coffee, honey],
    shipping: 25,
    discount: 30,
    total: 320.45,
  });
}

function invoice(demo: Demo, orderId: string): void {
  demo.act(demo.owner, 0, (context) => {
    const { branchId, customer, pricesIncludeVat, lines, total } = getOrder(context, orderId);
    commands.saveInvoice(context, {
      status: 'issued',
      orderId,
      branchId,
      partyId: customer?.id,
      pricesIncludeVat,
      lines: lines.flatMap(({ product, qty, price }) =>
        product ? [{ productId: product.id, qty, unitPrice: price }] : [],
      ),
      payments: [{ method: 'card', amount: total }],
      overrideStock: true,
    });
  });
}

function answerMessages(demo: Demo, site: WebsiteConnection): void {
  const arrive = (daysAgo: number, message: IncomingMessage): string =>
    demo.act(demo.owner, daysAgo, (context) => receiveMessage(context, site, message).threadId);
  const reply = (daysAgo: number, threadId: string, body: string): void =>
    demo.act(demo.cashier, daysAgo, (context) => {
      commands.addReply(context, { body }, threadId);
      markCollected(context, listReplies(context, site.id, 0));
    });

  const hours = arrive(3, {
    ...bakery,
    threadRef: 'T-1',
    externalRef: 'M-1',
    body: 'متى تفتحون يوم الجمعة؟',
  });
  reply(2.99, hours, 'نفتح من الرابعة عصرًا حتى الحادية عشرة مساءً.');
  demo.act(demo.cashier, 2.99, (context) => commands.markHandled(context, {}, hours));

  const fromHotel = { ...hotel, threadRef: 'T-2' };
  const dates = arrive(1, {
    ...fromHotel,
    externalRef: 'M-2',
    body: 'السلام عليكم، هل تتوفر عجوة المدينة في علب صغيرة للضيافة؟',
  });
  reply(0.98, dates, 'وعليكم السلام. نعم، ونجهّزها خلال يومين.');
  arrive(0.05, { ...fromHotel, externalRef: 'M-3', body: 'ممتاز. كم سعر مئة علبة مع التوصيل؟' });
}
