import { isRefusalCode, Refusal, refusals } from '@mizan/domain/refusals';
import { Unreachable } from '../data/apiClient';
import { EntryFrozen } from '../data/outbox';

const fieldProblems: Record<string, string> = {
  required: 'هذا الحقل مطلوب.',
  tooLong: 'النص أطول من المسموح به.',
  tooMany: 'العدد أكبر من المسموح به.',
  tooLarge: 'الرقم أكبر من المسموح به.',
  tooSmall: 'الرقم أصغر من المسموح به.',
  mustBePositive: 'أدخل رقمًا أكبر من صفر.',
  notANumber: 'أدخل رقمًا.',
  ambiguousNumber: 'الرقم يحتمل قراءتين. اكتبه بلا فاصل آلاف.',
  tooManyDecimals: 'الخانات بعد الفاصلة أكثر من المسموح به.',
  invalidEmail: 'أدخل بريدًا إلكترونيًا صحيحًا.',
  invalidPhone: 'أدخل رقم جوال صحيحًا.',
  invalidDate: 'اختر تاريخًا صحيحًا.',
  invalidCode: 'الرمز ستة أرقام.',
  lastDayBeforeFirst: 'آخر يوم يسبق أول يوم.',
  endNotAfterStart: 'يجب أن تكون النهاية بعد البداية.',
  eventTooLong: 'لا يمتد الموعد الواحد أكثر من ثلاثة أشهر.',
  pickABranch: 'اختر فرعًا واحدًا على الأقل.',
  legalNameTooLong: 'الاسم أطول مما يتسع له رمز الفاتورة. اختصره إلى نحو ستين حرفًا.',
  legalNameNeeded: 'اسم المنشأة أطول مما يتسع له رمز الفاتورة. أدخل اسمًا نظاميًا أقصر.',
  notSaudiVatNumber: 'الرقم الضريبي خمسة عشر رقمًا، أولها وآخرها ثلاثة.',
  notSaudiRegistration: 'رقم السجل التجاري عشرة أرقام.',
  notSaudiBuildingNumber: 'رقم المبنى أربعة أرقام.',
  notSaudiTin: 'الرقم المميز عشرة أرقام.',
  notSaudiPostcode: 'الرمز البريدي خمسة أرقام.',
  sameBranch: 'اختر فرعًا غير الذي تحوّل منه.',
  secretTooShort: 'المفتاح قصير. انسخه كاملًا من متجرك.',
  notJson: 'المحتوى ليس بصيغة JSON.',
  noLines: 'أضف صنفًا واحدًا على الأقل.',
  nothingReturned: 'حدّد كمية صنف واحد على الأقل.',
  vatExceedsAmount: 'الضريبة جزء من المبلغ، فيجب أن تكون أقل منه.',
  discountTooLarge: 'الخصم أكبر من قيمة البند.',
};

export function fieldProblemText(code: string): string {
  if (isRefusalCode(code)) return refusals[code].arabic;
  return fieldProblems[code] ?? 'القيمة غير صحيحة.';
}

/** A failure whose message is already worded for the user. */
export class UserError extends Error {}

export function errorText(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof Refusal) return refusals[error.code].arabic;
  if (error instanceof Unreachable) {
    return 'تعذّر الوصول إلى الخادم. تحقق من الاتصال ثم أعد المحاولة.';
  }
  if (error instanceof EntryFrozen) return 'أُرسل هذا السجل وينتظر رد الخادم، فلا يمكن تغييره الآن.';
  return 'حدث خطأ غير متوقع. أعد المحاولة.';
}
