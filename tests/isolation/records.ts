import { decodeJwt } from 'jose';
import { PORTAL_CODE } from '../../dev/zatca/createAuthority';
import { riyals, units } from '../support/amounts';
import { moveMoney } from '../support/books';
import { closeDrawer, countShelf } from '../support/counting';
import { taxDetails } from '../support/eInvoicing';
import { JPEG, spend, uploadPhoto } from '../support/money';
import { transfer } from '../support/stock';
import * as teamwork from '../support/teamwork';
import { buy, returnFrom } from '../support/trade';
import { connectSite } from '../support/website';

export const VISITOR = 'visitor@example.com';
/** No other figure comes to this, so it can be looked for in an answer. */
export const COST = 7331;

/** What every branch may name. Each other record belongs to one branch. */
export const companyWideNames = [
  'product',
  'customer',
  'supplier',
  'colleague',
  'warehouse',
  'unusedId',
];

const idsOf = (records) =>
  Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));

/** Joins e-invoicing, and adds the records that a company's branches share. */
export async function furnishCompany(owner) {
  await owner.patch('/company', taxDetails);
  await owner.post('/e-invoicing/join', { code: PORTAL_CODE });
  const ids = idsOf({
    product: await owner.addProduct({ sku: 'TEA-250', cost: COST, reorderLevel: units(500) }),
    customer: await owner.addCustomer(),
    supplier: await owner.addSupplier(),
    colleague: (await owner.hire('staff')).user,
    warehouse: { id: owner.branchId },
    emptyBranch: await owner.addBranch(),
  });
  return { owner, ids };
}

/** Opens a branch with a manager, one of staff and a record of every kind, which are its `ownIds`. */
export async function furnishBranch({ owner, ids }, authority) {
  const branch = await owner.addBranch();
  const team = {
    owner,
    manager: await owner.hire('manager', { branchIds: [branch.id] }),
    staff: await owner.hire('staff', { branchIds: [branch.id] }),
    website: await connectSite(owner, { branchId: branch.id }),
  };
  const ownIds = idsOf({
    branch,
    employee: team.staff.user,
    phone: { id: decodeJwt(team.staff.token).sid },
    connection: team.website,
    order: await team.website.order(),
    thread: await team.website.message(),
    ...(await addTrade(team, ids, authority)),
    ...(await addMoney(team, ids)),
    ...(await addTeamwork(team)),
  });
  return { ...team, ownIds, ids: { ...ids, ...ownIds } };
}

async function addTrade({ manager, staff }, ids, { gateway, settle }) {
  const product = { id: ids.product, price: riyals(100) };
  const purchase = { product, supplier: { id: ids.supplier }, qty: units(5), unitPrice: COST };
  const sale = { product, customer: { id: ids.customer }, qty: units(3) };
  const adjustment = await manager.adjustStock(product, units(100));

  await settle();
  gateway.answerNext(400);
  const rejectedInvoice = await staff.sell({ ...sale, qty: units(1) });
  const invoice = await staff.sell(sale);
  const bill = await buy(staff, purchase);
  const creditNote = await returnFrom(manager, invoice);
  await settle();

  return {
    adjustment,
    rejectedInvoice,
    invoice,
    bill,
    creditNote,
    supplierReturn: await returnFrom(manager, bill),
    draftInvoice: await staff.sell({ ...sale, status: 'draft' }),
    draftBill: await buy(staff, { ...purchase, status: 'draft' }),
    transfer: await transfer(staff, product, units(1), { id: ids.warehouse }),
    count: await countShelf(staff, product, units(99)),
  };
}

async function addMoney({ manager, staff }, ids) {
  const photo = (await uploadPhoto(staff, JPEG)).body;
  return {
    photo,
    unusedPhoto: (await uploadPhoto(staff, JPEG)).body,
    expense: await spend(staff, { photoId: photo.id }),
    voucher: await staff.collect({ customer: { id: ids.customer }, amount: riyals(200) }),
    moneyMove: await moveMoney(manager, 'deposit', riyals(10)),
    closing: await closeDrawer(staff, riyals(70)),
  };
}

async function addTeamwork({ manager, staff }) {
  const task = await teamwork.assignTask(staff, staff);
  const ticket = await teamwork.openTicket(staff);
  return {
    task,
    ticket,
    taskComment: await teamwork.commentOnTask(manager, task),
    ticketComment: await teamwork.commentOnTicket(manager, ticket),
    leave: await teamwork.requestLeave(staff),
    warning: await teamwork.issueHrAction(manager, staff),
    event: await teamwork.addEvent(staff),
    notification: (await staff.notifications())[0],
  };
}
