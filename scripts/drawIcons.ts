// Draws every launcher, notification and launch-screen image from the mark.
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';
import {MARK} from '../src/assets/mark';

const ANDROID_RES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Stridekin/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_MARK_SIZE = 112;

interface Drawing {
  tile?: 'rounded' | 'square';
  /** One colour for the whole figure. */
  ink?: string;
  /** Room around the tile, in the mark's units. Less than 0 crops. */
  margin?: number;
}

/** A launcher shows the middle two thirds of an adaptive icon, often as a disc. */
const ADAPTIVE: Drawing = {margin: 32};

const ANDROID_IMAGES: [kind: string, name: string, sizeDp: number, Drawing][] =
  [
    ['mipmap', 'ic_launcher', 48, {tile: 'rounded', margin: 4}],
    ['mipmap', 'ic_launcher_foreground', 108, ADAPTIVE],
    ['mipmap', 'ic_launcher_monochrome', 108, {...ADAPTIVE, ink: 'black'}],
    ['drawable', 'ic_notification', 24, {ink: 'white', margin: -14}],
    ['drawable', 'launch_mark', LAUNCH_MARK_SIZE, {tile: 'rounded'}],
  ];

function svgOf({tile, ink, margin = 0}: Drawing, sizePx: number): string {
  const {side, cornerRadius, color} = MARK.tile;
  const span = side + 2 * margin;
  const dots = MARK.dots.map(
    dot =>
      `<circle cx="${dot.x}" cy="${dot.y}" r="${dot.radius}" fill="${ink ?? dot.color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${-margin} ${-margin} ${span} ${span}">
    <rect width="${side}" height="${side}" fill="${tile ? color : 'none'}"
      rx="${tile === 'rounded' ? cornerRadius : 0}"/>
    <path d="${MARK.route.path}" fill="none" stroke="${ink ?? MARK.route.color}"
      stroke-width="${MARK.route.width}" stroke-linecap="round"/>
    ${dots.join('')}
  </svg>`;
}

async function draw(file: string, sizePx: number, drawing: Drawing) {
  const image = sharp(Buffer.from(svgOf(drawing, sizePx)));
  if (drawing.tile === 'square') {
    // The App Store refuses an icon that has an alpha channel.
    image.removeAlpha();
  }
  await mkdir(dirname(file), {recursive: true});
  await writeFile(file, await image.png({compressionLevel: 9}).toBuffer());
}

async function drawAll() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const [kind, name, sizeDp, drawing] of ANDROID_IMAGES) {
      const file = `${ANDROID_RES}/${kind}-${density}/${name}.png`;
      await draw(file, sizeDp * scale, drawing);
    }
  }

  await draw(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`, 1024, {
    tile: 'square',
  });
  for (const scale of [2, 3]) {
    const file = `${IOS_IMAGES}/LaunchMark.imageset/mark@${scale}x.png`;
    await draw(file, LAUNCH_MARK_SIZE * scale, {tile: 'rounded'});
  }
}

drawAll();
