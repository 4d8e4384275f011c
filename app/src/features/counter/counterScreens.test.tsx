import { riyals, units } from '@mizan/tests/amounts';
import { startInvoice } from '@mizan/tests/flows';
import { findTappable, see, tap, type } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function tillWithTea(qty) {
  const shop = await openShop();
  const tea = await shop.addProduct({ stock: units(50) });
  await shop.addProduct({ name: 'تمر' });
  await openApp(shop);
  await startInvoice(tea, qty);
  return shop;
}

test('a till first opened with no signal sells a best seller, and the next sale starts empty', async () => {
  const shop = await openShop();
  await shop.sell({ product: await shop.addProduct({ stock: units(10) }) });
  const phone = await openApp(await shop.hire('staff'));
  await tap('المبيعات');
  await see('مقهى الأصيل');
  phone.network.disconnect();
  phone.restart();

  await tap('جديد', 'فاتورة', 'أضف شاي', 'إصدار الفاتورة', 'بيع جديد');
  await findTappable('أضف شاي');

  expect(screen.queryByLabelText('كمية شاي')).toBeNull();
});

test('230 paid with 200 by card and a 50 note gives 20 of change, and records 30 in cash', async () => {
  const shop = await tillWithTea('10');
  await tap('مقسّم');
  await type('بطاقة', '200');
  await tap('المتبقي: نقدًا');
  await type('المبلغ المستلم', '50');

  await tap('إصدار الفاتورة');
  await see('فاتورة رقم 1');

  expect(screen.getByLabelText('الباقي للعميل')).toHaveTextContent(/20\.00/);
  expect(shop.accountBalance('cash')).toBe(riyals(30));
});

test('a cash sale of 69 is not issued when only 50 was handed over', async () => {
  const shop = await tillWithTea('3');
  await type('المبلغ المستلم', '50');

  await tap('إصدار الفاتورة');

  // Once under the field, and once above the button.
  await waitFor(() => expect(screen.getAllByText(/أقل من المطلوب.*19\.00/)).toHaveLength(2));
  expect(shop.accountBalance('cash')).toBe(0);
});

test('a line of any quantity is removed in two taps', async () => {
  await tillWithTea('40');

  await tap('سعر وخصم شاي', 'حذف شاي');

  expect(screen.queryByLabelText('كمية شاي')).toBeNull();
});

test('adding a line does not render the other rows again', async () => {
  await tillWithTea('3');
  await tap('أضف صنفًا');
  const dates = await findTappable('تمر');
  // Each render of a row gives its field a new handler.
  const teaHandler = () => screen.getByLabelText('كمية شاي').props.onChangeText;
  const before = teaHandler();

  // With no wait in between, in which a sync could render every row.
  fireEvent.press(dates);
  fireEvent.press(screen.getByLabelText('زيادة تمر'));

  expect(screen.getByText('115.00 ر.س')).toBeVisible();
  expect(teaHandler()).toBe(before);
});
