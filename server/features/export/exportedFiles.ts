import {userSchema, type User} from '@stridekin/core/api/account';
import type {Database} from '../../db/database';
import {withRoute} from '../workouts/routeStorage';
import type {RouteWork} from '../workouts/RouteWork';
import {recordFiles} from './records/recordFiles';
import {allPhotos} from './records/social';
import {allWorkouts} from './records/training';
import {workoutsCsv} from './workoutsCsv';
import type {ZipMember} from './zipStream';

// With the margin, a reader could work out where a shared route really starts.
const accountSchema = userSchema.omit({routeMarginM: true});

/** A JSON array with one record on each line. */
async function* jsonArray(batches: AsyncIterable<object[]>) {
  let separator = '\n';
  yield '[';
  for await (const records of batches) {
    if (records.length > 0) {
      yield separator + records.map(each => JSON.stringify(each)).join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]\n';
}

async function* gpxFiles(db: Database, routeWork: RouteWork, userId: string) {
  for await (const workouts of allWorkouts(db, userId)) {
    for (const workout of workouts.filter(({routeId}) => routeId)) {
      const content = await routeWork.toGpx(await withRoute(db, workout));
      const name = `routes/${workout.date}-${workout.type}-${workout.id}.gpx`;
      yield {name, content};
    }
  }
}

async function* photoFiles(db: Database, userId: string) {
  for await (const photos of allPhotos(db, userId)) {
    for (const {key} of photos) {
      const photo = await db
        .selectFrom('media')
        .select('fullJpeg as content')
        .where('key', '=', key)
        .executeTakeFirst();
      if (photo) {
        yield {...photo, name: `photos/${key}.jpg`, compress: false};
      }
    }
  }
}

export async function* exportedFiles(
  db: Database,
  routeWork: RouteWork,
  user: User,
): AsyncGenerator<ZipMember> {
  const account = JSON.stringify(accountSchema.parse(user), null, 2);
  const table = workoutsCsv(allWorkouts(db, user.id), user.units);
  yield {name: 'account.json', content: account};
  yield {name: 'workouts.csv', content: table};
  for (const {name, batches} of recordFiles(db, user.id)) {
    yield {name: `records/${name}.json`, content: jsonArray(batches)};
  }
  yield* gpxFiles(db, routeWork, user.id);
  yield* photoFiles(db, user.id);
}
