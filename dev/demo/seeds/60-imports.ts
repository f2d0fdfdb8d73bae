import {linkSportsWatch, uploadImport} from '@stridekin/core/api/imports';
import {addDays} from '@stridekin/core/calendar';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import {noteSync} from '../../../server/features/imports/links';
import {generateRun, toTcx} from '../../watchPlatform/runFile';
import type {DemoWorld} from '../DemoAccount';

export default async function seedImports(world: DemoWorld) {
  const {ben, app, now, today, timeZone} = world;
  await ben.call(linkSportsWatch, {});

  const startAt = momentOfWallTime(`${addDays(today, -50)}T12:10`, timeZone);
  const run = generateRun({startAt, seconds: 1680, distanceM: 4020});
  for (const name of ['lunch-run.tcx', 'lunch-run (1).tcx']) {
    const form = new FormData();
    form.append('file', new Blob([toTcx([run])]), name);
    await ben.call(uploadImport, {query: {}}, form);
  }
  await noteSync(app.db, ben.user.id, now);
}
