/** Opens the browser's print dialog, which saves PDFs. expo-print would print the app's own page instead. */
export async function sharePdf(html: string, title: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title, hidden: true });
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

/** Printing leaves no file of the app's. */
export function removeSharedPdfs(): void {}
