import { currencies } from '@mizan/domain/currencies';
import type { Context } from '../../context';

export function readmeOf({ company, today }: Context): string {
  const minorUnits = 10 ** currencies[company.currency].decimals;
  return [
    `بيانات «${company.name}» في ميزان، كما كانت يوم ${today}.`,
    '',
    'في المجلد tables ملف لكل جدول. الفواتير والمشتريات ومرتجعاتها في documents، وبنودها في document_lines.',
    'العمود الذي ينتهي اسمه بـ id يدل على صف في جدول آخر. والجدول الطويل مقسوم على ملفات مرقّمة.',
    `المبالغ بأصغر وحدة من العملة (${company.currency}): اقسمها على ${minorUnits}.`,
    'الكميات بأجزاء الألف: اقسمها على 1000. ونسبة الضريبة 1500 تعني 15%.',
    `التواريخ بتوقيت المنشأة (${company.timeZone})، والأوقات بالتوقيت العالمي.`,
    'النص الذي قد يحسبه برنامج الجداول معادلةً تسبقه فاصلة عليا ليست منه.',
    '',
    'في المجلد photos إيصالات المصروفات، واسم كل منها في العمود photo_id من جدول expenses.',
    'في المجلد e-invoices الفواتير الإلكترونية، واسم كل منها في العمود uuid من جدول e_invoice_stamps.',
    '',
  ].join('\r\n');
}
