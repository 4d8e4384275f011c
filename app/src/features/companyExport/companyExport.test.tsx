import { tap } from '@mizan/tests/gestures';
import { openApp } from '@mizan/tests/phone';
import { openShop } from '@mizan/tests/shop';
import { waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

test("the owner shares all the company's data from Settings", async () => {
  const shop = await openShop();
  await shop.addCustomer({ name: 'مقهى الأصيل' });
  const parts = [];
  const file = { append: (bytes) => parts.push(bytes), share: jest.fn() };
  await openApp(shop, { files: { begin: () => file } });

  await tap('المزيد', 'تصدير البيانات', 'تصدير الآن');

  await waitFor(() => expect(file.share).toHaveBeenCalled());
  expect(strFromU8(unzipSync(Buffer.concat(parts))['tables/parties.csv'])).toContain('مقهى الأصيل');
});
