import {PHOTO_LIMIT_MEGAPIXELS} from '@stridekin/core/api/media';
import sharp from 'sharp';
import {badRequest, HttpError} from '../../http/errors';

const MOST_PIXELS = PHOTO_LIMIT_MEGAPIXELS * 1_000_000;
const WITHIN = {fit: 'inside', withoutEnlargement: true} as const;
const FULL_SIZE = {...WITHIN, width: 2048, height: 2048};
const FEED_SIZE = {...WITHIN, width: 1080, height: 1440};

// Told from the first bytes, so that no other decoder ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei|hev|mif1|msf1)/s;

export interface EncodedPhoto {
  aspectRatio: number;
  fullJpeg: Buffer;
  feedJpeg: Buffer;
}

function checkFormat(upload: Buffer): void {
  const opening = upload.toString('latin1', 0, 12);
  if (!JPEG_PNG_OR_WEBP.test(opening)) {
    const message = HEIC.test(opening)
      ? 'That is a HEIC photo. Save it as a JPEG and try again.'
      : 'That file is not a JPEG, PNG or WebP photo.';
    throw new HttpError(415, 'unsupported_photo', message);
  }
}

function refuseDamaged(): never {
  throw badRequest(
    'That photo is damaged or incomplete. Try another.',
    'damaged_photo',
  );
}

async function checkPixels(upload: Buffer): Promise<void> {
  const {width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(refuseDamaged);
  if (width * height > MOST_PIXELS) {
    const message = `A photo can have up to ${PHOTO_LIMIT_MEGAPIXELS} megapixels.`;
    throw new HttpError(413, 'too_large', message);
  }
}

/** Both copies are made from the bare, upright pixels, so no metadata survives. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  checkFormat(upload);
  await checkPixels(upload);
  // Many cameras write JPEGs that draw a harmless warning.
  const decoding = {limitInputPixels: MOST_PIXELS, failOn: 'error'} as const;
  const {data, info} = await sharp(upload, decoding)
    .rotate()
    .resize(FULL_SIZE)
    .flatten({background: 'white'})
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(refuseDamaged);
  const {width, height, channels} = info;
  const pixels = () => sharp(data, {raw: {width, height, channels}});
  const [fullJpeg, feedJpeg] = await Promise.all([
    pixels().jpeg({quality: 86}).toBuffer(),
    pixels().resize(FEED_SIZE).jpeg({quality: 82}).toBuffer(),
  ]);
  return {aspectRatio: width / height, fullJpeg, feedJpeg};
}
