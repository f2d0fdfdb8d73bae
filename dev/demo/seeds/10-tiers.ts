import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {DemoWorld} from '../DemoAccount';

export default async function seedTiers({app, ben, cleo, now}: DemoWorld) {
  const until = isoAt(now + 365 * DAY_MS);
  const users = app.db.updateTable('users');
  await users.set({proUntil: until}).where('id', '=', ben.user.id).execute();
  await users.set({liteUntil: until}).where('id', '=', cleo.user.id).execute();
}
