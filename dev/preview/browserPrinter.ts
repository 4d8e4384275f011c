import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Asset } from 'expo-asset';
import type { Printer, PrintJob } from '../../app/src/device/Printer';

/** Opens the page in a tab, from which the browser prints it or saves a PDF. */
export const browserPrinter: Printer = {
  readFonts: async () => ({
    regular: await readAsset(IBMPlexSansArabic_400Regular),
    bold: await readAsset(IBMPlexSansArabic_600SemiBold),
  }),
  share: openInTab,
  print: openInTab,
};

async function readAsset(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

async function openInTab({ html }: PrintJob): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  tab?.addEventListener('load', () => tab.print());
}
