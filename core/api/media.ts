import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {idField} from './fields';

export const PHOTO_LIMIT_MB = 15;
export const PHOTO_LIMIT_MEGAPIXELS = 64;

const sizeField = z.enum(['full', 'feed']);
export type PhotoSize = z.output<typeof sizeField>;

export const uploadMedia = defineEndpoint({
  method: 'POST',
  path: '/media',
  summary: `Store a JPEG, PNG or WebP of up to ${PHOTO_LIMIT_MB} MB and ${PHOTO_LIMIT_MEGAPIXELS} megapixels`,
  access: ['app'],
  upload: true,
  /** The id becomes the key, which makes the call safe to repeat. */
  query: z.object({id: idField.optional()}),
  response: z.object({mediaKey: z.string()}),
});

export const getMedia = defineEndpoint({
  method: 'GET',
  path: '/media/:key',
  summary: 'A photo of your own, or of a story that you may see',
  access: ['app'],
  params: z.object({key: idField}),
  query: z.object({size: sizeField.default('full')}),
  produces: 'image/jpeg',
});
