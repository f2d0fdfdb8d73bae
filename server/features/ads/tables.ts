import type {Ad} from '@stridekin/core/api/ads';
import type {Generated} from 'kysely';

declare module '../../db/tables' {
  interface Tables {
    ads: Ad & {id: Generated<number>};
  }
}
