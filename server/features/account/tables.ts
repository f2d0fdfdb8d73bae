import type {Settings} from '@stridekin/core/api/account';
import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

type SettingColumns = {[Name in keyof Settings]: Generated<Settings[Name]>};

declare module '../../db/tables' {
  interface Tables {
    users: SettingColumns & {
      id: Generated<string>;
      email: string;
      routeMarginM: Generated<number>;
      liteUntil: Timestamp | null;
      proUntil: Timestamp | null;
      createdAt: Timestamp;
      deletedAt: Timestamp | null;
    };
  }
}
