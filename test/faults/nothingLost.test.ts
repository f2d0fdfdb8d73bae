import {randomUUID} from 'node:crypto';
import {changeSettings} from '@stridekin/core/api/account';
import {saveCheckIn} from '@stridekin/core/api/plan';
import {addDays} from '@stridekin/core/calendar';
import {HOUR_MS, isoAt} from '@stridekin/core/clock';
import {sum} from '@stridekin/core/numbers';
import {seededRandom} from '../../dev/seededRandom';
import {
  previewUpload,
  saveWorkout,
  saveWorkoutDeletion,
  saveWorkoutEdit,
} from '../../src/api/workoutWrites';
import {stateOf} from '../../src/tasks/outbox/writes';
import {Session} from '../../src/tasks/Session';
import {MemoryStorage} from '../support/MemoryStorage';
import {createTestDevice, settle, testNetwork} from '../support/testDevice';
import {serverForThisFile, TEST_START} from '../support/testServer';
import {anUpload} from '../support/workouts';
import {FaultyNetwork} from './FaultyNetwork';

const WRITES = 1000;

const server = serverForThisFile();
const {chance, pick} = seededRandom(9);

/** What the athlete has asked for, which is what the server must end up with. */
const wanted = {workouts: new Map(), sleepByDate: {}, displayName: ''};

async function record(outbox, count) {
  const upload = anUpload({
    startAt: isoAt(TEST_START - count * HOUR_MS),
    distanceM: 3000 + count,
    everyS: 300,
  });
  await saveWorkout(outbox, upload);
  wanted.workouts.set(upload.id, previewUpload(upload));
}

async function rename(outbox, count) {
  const routed = pick([...wanted.workouts.values()]);
  const title = `Run ${count}`;
  await saveWorkoutEdit(outbox, routed, {title});
  routed.workout = {...routed.workout, title};
}

async function remove(outbox) {
  const {workout} = pick([...wanted.workouts.values()]);
  await saveWorkoutDeletion(outbox, workout);
  wanted.workouts.delete(workout.id);
}

async function checkIn(outbox, count) {
  const date = addDays('2027-03-01', -(count % 7));
  const sleep = pick([1, 2, 3, 4, 5]);
  const body = {id: randomUUID(), date, sleep, soreness: 1, injured: false};
  await outbox.add(saveCheckIn, {body}, {entity: 'plan', label: 'Check-in'});
  wanted.sleepByDate[date] = sleep;
}

async function changeName(outbox, count) {
  wanted.displayName = `Ana ${count}`;
  const body = {changeId: randomUUID(), displayName: wanted.displayName};
  await outbox.add(changeSettings, {body}, {entity: 'settings', label: 'Name'});
}

async function launch(athlete, network, disk = new Map()) {
  const device = createTestDevice({
    storage: new MemoryStorage(disk),
    network: testNetwork(network.answer),
  });
  const session = new Session(device, athlete.id);
  await session.outbox.load();
  session.token.set(athlete.token);
  return session;
}

const inState = ({outbox}, state) =>
  outbox.writes.get().filter(write => stateOf(write) === state);

async function letRequestsRun(session, network) {
  session.outbox.sendNow();
  await settle();
  await network.idle();
  await settle();
}

test('1,000 writes through every kind of fault: none is lost or doubled', async () => {
  const athlete = await server.signIn();
  const network = new FaultyNetwork(server, seededRandom(10));
  let session = await launch(athlete, network);
  let kills = 0;

  for (let count = 1; count <= WRITES; count++) {
    const kinds = [record, record, rename, rename, remove, checkIn, changeName];
    const write = wanted.workouts.size > 0 ? pick(kinds) : record;
    await write(session.outbox, count);
    if (chance(0.03)) {
      // With requests in flight, and only what had reached the disk.
      await settle();
      session.stop();
      session = await launch(athlete, network, session.device.storage.values);
      kills++;
    }
    if (chance(0.6)) {
      await letRequestsRun(session, network);
    }
    if (count % 100 === 0) {
      await network.releaseHeld();
    }
  }
  network.isCalm = true;
  while (inState(session, 'waiting').length > 0) {
    await letRequestsRun(session, network);
  }
  await network.releaseHeld();

  expect(Math.min(kills, ...Object.values(network.faults))).toBeGreaterThan(0);
  expect(inState(session, 'parked')).toEqual([]);

  const rowsOf = table => server.db.selectFrom(table).selectAll().execute();
  const essentials = workouts =>
    workouts.map(({id, title, distanceM}) => [id, title, distanceM]).sort();
  const wantedWorkouts = [...wanted.workouts.values()].map(
    each => each.workout,
  );
  expect(essentials(await rowsOf('workouts'))).toEqual(
    essentials(wantedWorkouts),
  );
  expect(await rowsOf('routes')).toHaveLength(wantedWorkouts.length);

  const months = await rowsOf('monthTotals');
  expect(sum(months.map(month => month.count))).toBe(wantedWorkouts.length);

  const checkIns = (await rowsOf('checkIns')).map(row => [row.date, row.sleep]);
  expect(Object.fromEntries(checkIns)).toEqual(wanted.sleepByDate);
  expect(await rowsOf('users')).toMatchObject([
    {displayName: wanted.displayName},
  ]);
}, 300_000);
