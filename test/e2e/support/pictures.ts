import {copyFile} from 'node:fs/promises';
import sharp from 'sharp';
import {drawLandscape} from '../../../dev/demo/landscape';

export async function choosePhoto(phone, bytes?) {
  const buffer = bytes ?? (await drawLandscape('dawn'));
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Library');
  await (
    await chooser
  ).setFiles({name: 'a.jpg', mimeType: 'image/jpeg', buffer});
}

/** Taps the button, and opens the image that it saves. SCREENSHOTS gets a copy. */
export async function savedImage(phone, button, name) {
  const download = phone.page.waitForEvent('download');
  await phone.tap(button);
  const file = await (await download).path();
  if (process.env.SCREENSHOTS) {
    await copyFile(file, `${process.env.SCREENSHOTS}/saved-${name}.png`);
  }
  return sharp(file);
}
