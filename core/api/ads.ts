import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {requiredTextField} from './fields';

const BAD_LINK = 'The link must be an https:// or stridekin:// address.';

export const adSchema = z.object({
  sponsor: requiredTextField('The sponsor', 40),
  title: requiredTextField('The title', 60),
  text: requiredTextField('The text', 160),
  button: requiredTextField('The button', 24),
  link: z
    .url(BAD_LINK)
    .max(2000, 'The link can have up to 2000 characters.')
    .regex(/^(https|stridekin):\/\/\S+$/, BAD_LINK),
});

export type Ad = z.output<typeof adSchema>;

export const listAds = defineEndpoint({
  method: 'GET',
  path: '/ads',
  summary: 'The ads to show, which are none on a paid tier',
  access: ['app'],
  response: z.object({items: z.array(adSchema)}),
});
