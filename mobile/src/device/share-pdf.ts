import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
const OWN_FOLDER = 'receipts';
/** Where expo-print leaves its own copy. */
const PRINT_FOLDER = 'Print';

/** The file is named after the title, since that is what its receiver sees. */
export async function sharePdf(html: string, title: string): Promise<void> {
  // In Expo Go, expo-print's file lies outside what the app may read or share, so its bytes are taken instead.
  const { base64 } = await printToFileAsync({ html, base64: true, ...A4_POINTS });
  if (!base64) throw new Error('expo-print gave no PDF.');
  const file = new File(Paths.cache, OWN_FOLDER, `${title.replace(/\W+/g, '-')}.pdf`);
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

/** Not done straight after sharing, because the other app may read the file later. */
export function removeSharedPdfs(): void {
  for (const name of [OWN_FOLDER, PRINT_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
