/** In points, 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
  margin: number;
}

export interface PrintJob {
  /** The file's name, without its extension. */
  name: string;
  /** A whole page, which loads nothing from outside itself. */
  html: string;
  page: PageSize;
}

/** The app's TrueType files, in base64. */
export interface FontFiles {
  regular: string;
  bold: string;
}

/** Makes PDFs on the phone, with no connection. */
export interface Printer {
  readFonts(): Promise<FontFiles>;
  /** Opens the share sheet. */
  share(job: PrintJob): Promise<void>;
  /** Opens the print dialog. */
  print(job: PrintJob): Promise<void>;
}
