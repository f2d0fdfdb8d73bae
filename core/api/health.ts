import {z} from 'zod';
import {defineEndpoint} from './endpoint';

export const checkHealth = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: '200 when the database answers',
  access: 'public',
  response: z.object({status: z.literal('ok')}),
});
