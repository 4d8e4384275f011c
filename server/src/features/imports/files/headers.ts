import {
  importFields,
  type ColumnMatching,
  type ImportField,
  type ImportList,
} from '@mizan/domain/api/imports';
import { toSearchText } from '@mizan/domain/arabicText';
import { fieldTitles } from '@mizan/domain/importWords';
import type { Cell } from './sheet';

// Beside each field's own name and title. Where a file has two of these, the earlier one wins.
const otherHeaders: Partial<Record<ImportField, string>> = {
  sku: 'كود الصنف، رقم الصنف، رمز المنتج، كود المنتج، رقم المنتج، الرمز، الكود، item code، product code، stock code، item no، item number، code',
  barcode: 'رقم الباركود، رمز الباركود، الرمز الشريطي، ean، upc، gtin',
  unit: 'وحدة القياس، unit of measure، uom',
  cost: 'سعر التكلفة، تكلفة الوحدة، سعر الشراء، الكلفة، متوسط التكلفة، تكلفة الشراء، تكلفة الصنف، cost price، unit cost، purchase price، buying price، buy price، purchase cost، average cost، avg cost، cost per item، cost per unit',
  price:
    'selling price، sale price، sales price، sell price، retail price، سعر المبيع، السعر، سعر الوحدة، unit price، السعر قبل الضريبة، السعر شامل الضريبة',
  qty: 'الكمية الافتتاحية، المخزون الافتتاحي، الرصيد الافتتاحي، رصيد أول المدة، opening stock، opening quantity، opening qty، opening balance، initial stock، initial quantity، quantity، stock، on hand، quantity on hand، stock on hand، in stock، qty on hand، stock qty، stock quantity، qty in stock، quantity in stock، current stock، available qty، available quantity، available stock، inventory، الكمية المتوفرة، الكمية المتاحة، الكمية الموجودة، الكمية الحالية، الكمية في المخزون، كمية المخزون، رصيد المخزون، المخزون الحالي، الرصيد الحالي، المخزون، الرصيد، العدد',
  reorderLevel:
    'حد الطلب، نقطة إعادة الطلب، الحد الأدنى، reorder point، reorder، min stock، minimum stock',
  taxCategory: 'فئة الضريبة، vat category',
  isService: 'service',
  phone:
    'رقم الجوال، الموبايل، رقم الموبايل، mobile، mobile number، phone number، الهاتف، رقم الهاتف، التليفون، telephone، tel',
  email: 'البريد، الإيميل، email address',
  taxNo: 'رقم التسجيل الضريبي، tax number، vat number، vat no، tax id، trn',
  openingBalance:
    'رصيد أول المدة، الرصيد، الرصيد الحالي، الرصيد المستحق، balance، current balance، balance due',
  street: 'العنوان، address',
  postcode: 'postal code، zip، zip code',
};

const nameHeaders: Record<ImportList, string> = {
  products:
    'اسم الصنف، اسم المنتج، product name، item name، الصنف، المنتج، product، item، الوصف، البيان، description',
  customers: 'اسم العميل، العميل، اسم الزبون، الزبون، customer name، customer، client name، client',
  suppliers: 'اسم المورد، المورد، supplier name، supplier، vendor name، vendor',
};

/** The form in which headers are compared: «السعر (ر.س) *» is «سعر». */
export function headerKey(header: Cell = ''): string {
  return toSearchText(String(header).slice(0, 100))
    .replace(/\(.*?\)|\[.*?\]|ر\.س|\bsar\b/g, '')
    .replace(/(^|[ _])ال/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function keysOf(list: ImportList, field: ImportField): string[] {
  const others = field === 'name' ? nameHeaders[list] : otherHeaders[field];
  return [fieldTitles[field], field, ...(others?.split('،') ?? [])].map(headerKey);
}

export function matchColumns(list: ImportList, headers: Cell[]): ColumnMatching {
  const spellings = Array.from(headers, spellingsOf);
  const columns: ColumnMatching = {};
  for (const field of importFields[list]) {
    const column = keysOf(list, field)
      .map((key) => spellings.findIndex((keys) => keys.includes(key)))
      .find((index) => index >= 0 && !Object.values(columns).includes(index));
    if (column !== undefined) columns[field] = column;
  }
  return columns;
}

// A header in both languages, such as «السعر / Price», is known by either half.
function spellingsOf(header: Cell | undefined): string[] {
  const key = headerKey(header);
  return [key.replace(/[a-z]/g, ''), key.replace(/\p{Script=Arabic}/gu, '')];
}
