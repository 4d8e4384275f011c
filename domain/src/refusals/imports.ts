export const importRefusals = {
  importHasBadRows: {
    status: 422,
    message: 'Nothing was imported. `fields` lists each bad row by its number, with the cause.',
    arabic: 'في الملف صفوف تحتاج إلى تصحيح، فلم يُستورد شيء.',
  },
  importInterrupted: {
    status: 409,
    message: 'A record changed while the file was being written. Import it again to finish.',
    arabic: 'تغيّر أحد السجلات أثناء الاستيراد فتوقف. استورد الملف مرة أخرى ليكتمل.',
  },
  importRunning: {
    status: 409,
    message: 'This company is already importing a file. Try again when that ends.',
    arabic: 'يجري الآن استيراد ملف في منشأتك. انتظر حتى ينتهي ثم أعد المحاولة.',
  },
  fileHasNoRows: {
    status: 422,
    message: 'The file has no rows under a header.',
    arabic: 'لا بيانات في الملف. اكتب عناوين الأعمدة في صف، والبيانات تحته.',
  },
  fileNotUtf8: {
    status: 422,
    message: 'The text is not UTF-8. In Excel, choose Save As, then "CSV UTF-8" or XLSX.',
    arabic: 'ترميز الملف غير مدعوم. افتحه في Excel، واختر «حفظ باسم» ثم النوع «CSV UTF-8».',
  },
  fileUnreadable: {
    status: 422,
    message:
      'The file is damaged, has a password or is in another format. Save it as XLSX or CSV UTF-8.',
    arabic: 'الملف تالف أو محمي أو بصيغة أخرى. احفظه بصيغة XLSX دون كلمة مرور.',
  },
  fileTooLarge: {
    status: 413,
    message: 'The file is over 20 MB, or too large once unpacked. Split it.',
    arabic: 'الملف أكبر من المسموح به. احذف ما لا يلزم من أوراقه وأعمدته، أو قسّمه.',
  },
  fileHasTooManyRows: {
    status: 413,
    message: 'The file has more than 50,000 rows. Split it.',
    arabic: 'في الملف أكثر من خمسين ألف صف. قسّمه إلى ملفات أصغر.',
  },
  listTooLong: {
    status: 422,
    message: 'The list has more than the 50,000 rows that one file holds.',
    arabic: 'في القائمة أكثر من خمسين ألف سجل، ولا يتسع لها ملف واحد.',
  },
};
