import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

export async function sharePdf(html: string, title: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
