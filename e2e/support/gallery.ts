import type {Phone} from './Phone';

/** Picks these files together, each under its name. */
export async function chooseFiles(
  phone: Phone,
  files: Record<string, Buffer>,
): Promise<void> {
  await phone.tap('tabs.Identify', 'tab');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('capture.gallery');
  const chosen = Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await chooser).setFiles(chosen);
}
