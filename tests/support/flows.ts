import { see, tap, type } from './gestures';

export async function signIn(server, email) {
  await type('البريد الإلكتروني', email);
  await tap('أرسل الرمز');
  await see('تحقق من بريدك');
  await type('رمز الدخول', server.codeFor(email));
  await tap('دخول');
}

/** From any tab, opens a new invoice with one line. */
export async function startInvoice(product, qty = '1') {
  await tap('جديد', 'فاتورة', 'أضف صنفًا', product.name);
  await type(`كمية ${product.name}`, qty);
}
