import { gatewayText } from './gatewayText';

test("the gateway's own code is left out of its message", () => {
  expect(gatewayText({ code: 'buyerVatNumber', message: 'الرقم غير مسجّل.' })).toBe(
    'الرقم غير مسجّل.',
  );
});

test('the number of a published rule is shown', () => {
  expect(gatewayText({ code: 'BR-KSA-44', message: 'الرقم غير صحيح.' })).toContain('BR-KSA-44');
});

test('a code is shown where the gateway says nothing else', () => {
  expect(gatewayText({ code: 'invoiceHash', message: '' })).toContain('invoiceHash');
});
