import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { nativeFiles } from './nativeFiles';
import type { Printer, PrintJob } from './Printer';

export const nativePrinter: Printer = {
  readFonts: async () => ({
    regular: await readAsset(IBMPlexSansArabic_400Regular),
    bold: await readAsset(IBMPlexSansArabic_600SemiBold),
  }),

  async share(job) {
    const pdf = await makePdf(job);
    const bytes = await pdf.bytes();
    pdf.delete();
    await nativeFiles.share({ name: `${job.name}.pdf`, mediaType: 'application/pdf', bytes });
  },

  // From the PDF, since Android's dialog would lay the HTML out again on its own paper size.
  async print(job) {
    const { uri } = await makePdf(job);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      // iOS reports a closed dialog as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};

async function readAsset(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}

async function makePdf({ html, page: { width, height, margin } }: PrintJob): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // For iOS. Android takes its margins from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // For Android, where the page would otherwise follow the phone's text size.
    textZoom: 100,
  });
  return new File(uri);
}
