import { riyals, units } from './amounts';

const pathOf = ({ kind, id }) => `/${kind}s/${id}`;

/** Receives a one-line bill on credit, at 10 a unit. `supplier: null` makes it a cash purchase. */
export async function buy(
  member,
  {
    product = undefined,
    supplier = undefined,
    qty = units(1),
    unitPrice = riyals(10),
    discount = 0,
    ...fields
  } = {},
) {
  product ??= await member.addProduct();
  if (supplier === undefined) supplier = await member.addSupplier();
  return member.post('/bills', {
    status: 'received',
    branchId: member.branchId,
    partyId: supplier?.id,
    lines: [{ productId: product.id, qty, unitPrice, discount }],
    ...fields,
  });
}

/** Returns one unit of an invoice's or a bill's first line, unless told otherwise. */
export function returnFrom(member, document, { qty = units(1), ...fields } = {}) {
  return member.post(`${pathOf(document)}/returns`, {
    reason: 'عبوة تالفة',
    lines: [{ position: 0, qty }],
    ...fields,
  });
}

export function voidDocument(member, document, fields = {}) {
  return member.post(`${pathOf(document)}/void`, { reason: 'سُجّلت بالخطأ', ...fields });
}

/** An invoice or a bill as it stands now. */
export const reload = (member, document) => member.get(pathOf(document));
