import type { Party } from '@mizan/domain/api/parties';
import type { Product } from '@mizan/domain/api/products';
import { shippingService } from '@mizan/domain/billableItems';
import { ONE_UNIT } from '@mizan/domain/money';
import { commands } from './commands';
import { DAYS_OF_TRADING, type Demo } from './team';

const goods = [
  { sku: 'TEA-250', name: 'شاي سيلاني 250 جم', unit: 'علبة', cost: 1100, price: 1850 },
  { sku: 'TEA-GRN', name: 'شاي أخضر بالنعناع', unit: 'علبة', cost: 950, price: 1600 },
  { sku: 'COF-KHW', name: 'بن خولاني فاخر', unit: 'كجم', cost: 9500, price: 14500 },
  { sku: 'COF-HAR', name: 'قهوة عربية هرري', unit: 'كجم', cost: 3800, price: 6200 },
  { sku: 'COF-TRK', name: 'قهوة تركية بالهيل', unit: 'كيس', cost: 1500, price: 2600 },
  { sku: 'DAT-SUK', name: 'تمر سكري القصيم', unit: 'كرتون', cost: 4200, price: 6500 },
  { sku: 'DAT-AJW', name: 'عجوة المدينة', unit: 'كجم', cost: 4800, price: 7500 },
  { sku: 'DAT-KHL', name: 'تمر خلاص الأحساء', unit: 'كجم', cost: 1400, price: 2400 },
  { sku: 'SPC-HEL', name: 'هيل هندي درجة أولى', unit: 'كجم', cost: 11000, price: 16000 },
  { sku: 'SPC-ZAF', name: 'زعفران نقيل', unit: 'علبة', cost: 3000, price: 4800 },
  { sku: 'NUT-PIS', name: 'فستق محمص', unit: 'كجم', cost: 5200, price: 7800 },
  { sku: 'NUT-ALM', name: 'لوز مملح', unit: 'كجم', cost: 3000, price: 4550 },
  { sku: 'HON-SDR', name: 'عسل سدر جبلي', unit: 'عبوة', cost: 12000, price: 19000 },
  { sku: 'SWT-MAM', name: 'معمول بالتمر', unit: 'علبة', cost: 1300, price: 2200 },
];

const customers = [
  { name: 'مقهى الأصيل', phone: '0500000101' },
  { name: 'مطاعم البيت النجدي', phone: '0500000102' },
  { name: 'فندق واحة الرياض', phone: '0500000103' },
  { name: 'أسواق الإحسان', phone: '0500000104' },
  { name: 'مؤسسة الضيافة الراقية لتجهيز الحفلات والمناسبات', phone: '0500000105' },
  { name: 'تموينات الحي', phone: '0500000106' },
];

/** An EAN-13 from the range that shops keep for their own labels. */
export function demoBarcode(index: number): string {
  const digits = [...String(200_000_000_001 + index)].map(Number);
  const weighted = digits.reduce((sum, digit, place) => sum + digit * (place % 2 ? 3 : 1), 0);
  return [...digits, (10 - (weighted % 10)) % 10].join('');
}

export interface Catalogue {
  products: Product[];
  customers: Party[];
}

export function stockTheShelves(demo: Demo): Catalogue {
  return demo.act(demo.owner, DAYS_OF_TRADING, (context) => {
    const products = goods.map((product, index) =>
      commands.addProduct(context, {
        ...product,
        barcode: demoBarcode(index),
        reorderLevel: 25 * ONE_UNIT,
      }),
    );
    commands.addProduct(context, {
      sku: shippingService.sku,
      name: 'توصيل',
      unit: 'طلب',
      cost: 0,
      price: 1500,
      isService: true,
    });

    for (const { id: productId } of products) {
      for (const branchId of [demo.mainBranchId, demo.secondBranchId]) {
        commands.adjustStock(context, {
          productId,
          branchId,
          qty: 120 * ONE_UNIT,
          reason: 'رصيد افتتاحي',
        });
      }
    }
    return {
      products,
      customers: customers.map((customer) =>
        commands.addParty(context, { ...customer, kind: 'customer' }),
      ),
    };
  });
}
