import { momentText } from '../../../server/src/changes/dateText';
import { noticeInDigits } from './digits';

const inArabic = (body) => noticeInDigits({ title: '', body }, 'arabic').body;

test.each([
  ['سند قبض بمبلغ 1,250.50 ر.س', 'سند قبض بمبلغ ١٬٢٥٠٫٥٠ ر.س'],
  ['أُلغيت الفاتورة رقم 12', 'أُلغيت الفاتورة رقم ١٢'],
  ['المهلة 24 ساعة من وقت البيع. العدد: 3', 'المهلة ٢٤ ساعة من وقت البيع. العدد: ٣'],
  ['المتبقي في فرع 2: 1.5 كيس 5kg', 'المتبقي في فرع 2: ١٫٥ كيس 5kg'],
])("the figure in %s takes the reader's digits", (body, shown) => {
  expect(inArabic(body)).toBe(shown);
});

test("a date and time take the reader's digits in every month", () => {
  const moments = Array.from({ length: 12 }, (_, month) =>
    momentText(new Date(2027, month, 15).toISOString(), 'Asia/Riyadh'),
  );

  expect(inArabic(moments.join('\n'))).not.toMatch(/\d/);
});

test.each(['من مقهى 24', 'راجع الصنف TEA-250', 'اتصل على رقم 0501234567', 'مياه 1.5 لتر'])(
  '%s stays as its writer typed it',
  (body) => {
    expect(inArabic(body)).toBe(body);
  },
);
