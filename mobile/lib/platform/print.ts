import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const IS_WEB = Platform.OS === 'web';
// A4 in points. Without `textZoom`, Android scales the page's text by the system font size.
const PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };
// The directory of the cache in which expo-print creates its files.
const PDF_DIRECTORY_NAME = 'Print';
const PRINT_FRAME_ID = 'print-frame';

/** On Android, the receiving app may read a shared file after `shareAsync` has resolved. */
export const PDF_RETENTION_MS = minutesToMilliseconds(10);
/** A browser saves a PDF through its print dialog instead. */
export const CAN_SHARE_PDF = !IS_WEB;

// The file's own time does not count the time for which the share sheet stayed open.
let lastShareEndedAtMs = 0;
let isSharing = false;

async function loadFontUrl(fontModule: number): Promise<string> {
  const asset = Asset.fromModule(fontModule);
  if (IS_WEB) return asset.uri;
  // expo-print draws no text in a linked font.
  const { localUri, uri } = await asset.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

export async function loadPrintFonts(): Promise<{ regular: string; bold: string }> {
  return {
    regular: await loadFontUrl(NotoSansBengali_400Regular),
    bold: await loadFontUrl(NotoSansBengali_600SemiBold),
  };
}

// In a browser, expo-print ignores `html` and prints the app's own page.
async function printInFrame(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export function printHtml(html: string): Promise<void> {
  return IS_WEB ? printInFrame(html) : printAsync({ html, ...PAGE_OPTIONS });
}

/** The PDF stays in the cache until `deleteExpiredPdfs` removes it. */
export async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  isSharing = true;
  try {
    const file = new File((await printToFileAsync({ html, ...PAGE_OPTIONS })).uri);
    const namedFile = new File(Paths.cache, PDF_DIRECTORY_NAME, fileName);
    await file.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  } finally {
    isSharing = false;
    lastShareEndedAtMs = Date.now();
  }
}

// The absolute difference, so that setting the phone's clock back cannot keep a file.
function isExpired(timeMs: number): boolean {
  return Math.abs(Date.now() - timeMs) >= PDF_RETENTION_MS;
}

/** Deletes shared PDFs, which hold patient details, including those of an earlier run of the app. */
export function deleteExpiredPdfs(): void {
  if (!CAN_SHARE_PDF || isSharing || !isExpired(lastShareEndedAtMs)) return;
  const directory = new Directory(Paths.cache, PDF_DIRECTORY_NAME);
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (entry instanceof File && isExpired(entry.lastModified ?? 0)) entry.delete();
  }
}
