import type {Timestamp} from '../../db/tables';
import type {EncodedPhoto} from './encodePhoto';

declare module '../../db/tables' {
  interface Tables {
    media: EncodedPhoto & {key: string; userId: string; createdAt: Timestamp};
  }
}
