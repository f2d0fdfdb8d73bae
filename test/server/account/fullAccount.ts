import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS, isoAt} from '@stridekin/core/clock';
import {newPurchase} from '../../../dev/billing/localPurchases';
import {localVerifier} from '../../../dev/billing/localVerifier';
import {scriptedCoach} from '../../../dev/coach/scriptedCoach';
import {connect, joinCircle} from '../../support/circle';
import {addStory, follow} from '../../support/stories';
import {serverForThisFile} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';
import {run, toGpx, toZip} from '../imports/workoutFiles';
import {checkInBody, goalBody} from '../plans/requests';

const dateIn = (server, days) =>
  isoAt(server.clock.now() + days * DAY_MS).slice(0, 10);

export const serverWithEveryFeature = () =>
  serverForThisFile({
    services: {coachModel: scriptedCoach, receiptVerifiers: [localVerifier]},
  });

async function train(server, ana) {
  await ana.post('/goals', goalBody({targetDate: dateIn(server, 140)}));
  await addWorkout(ana, {startAt: isoAt(server.clock.now()), title: 'First'});
  // Long enough for the plan's first sessions to be archived.
  server.clock.jump(70 * DAY_MS);
  const date = dateIn(server, 0);
  await ana.post('/check-ins', checkInBody({date}));
  await ana.post('/races', {
    id: randomUUID(),
    date,
    distanceM: 5000,
    elapsedS: 1500,
  });
  const question = {id: randomUUID(), text: 'Am I on track?'};
  const {reply} = (await ana.post('/coach/messages', question)).body;
  await ana.post(`/coach/messages/${reply.id}/report`, {reason: 'wrong'});
}

async function connectDevices(server, ana) {
  const showCode = () =>
    server.anonymous.post('/watch/pairing', {
      secret: randomUUID(),
      name: 'Watch',
    });
  const {code} = (await showCode()).body;
  await ana.post('/connections/watch_companion', {code});
  await showCode();
  await ana.post('/connections/sports_watch');
  const zip = await toZip({'run.gpx': toGpx([run()])});
  await ana.upload('/imports', zip, 'history.zip');
}

async function subscribe(server, ana) {
  const order = {userId: ana.id, tier: 'lite', days: 30};
  const purchase = newPurchase(order, server.clock.now());
  const receipt = JSON.stringify({...purchase, purchaseId: randomUUID()});
  await ana.post('/billing/receipts', {store: localVerifier.store, receipt});
}

/** Each does to the other all that one athlete can do to another. */
async function befriend(server, one, other) {
  await joinCircle(one, other);
  await follow(one, other);
  const story = await addStory(one, {caption: `By ${one.name}`});
  await other.put(`/stories/${story.id}/like`, {liked: true});
  await other.post('/reports', {userId: one.id, reason: 'spam'});
  const note = {id: randomUUID(), toUserId: other.id, text: `Hi ${other.name}`};
  await one.post('/circle/messages', note);
  const eventId = randomUUID();
  await one.post('/events', {
    id: eventId,
    name: `${one.name}’s month`,
    activity: 'run',
    metric: 'distance',
    startDate: dateIn(server, 0),
    endDate: dateIn(server, 30),
    teamBased: true,
  });
  await other.post(`/events/${eventId}/join`);
  one.eventId = eventId;
}

async function getIntoTrouble(server, ana) {
  server.address ??= await server.app.listen({host: '127.0.0.1', port: 0});
  const phone = await connect(server.address, ana);
  const place = {lat: 52.5, lon: 13.4, at: server.clock.now()};
  const dueAt = server.clock.now() + HOUR_MS;
  phone.send({type: 'live:start', shareId: randomUUID()});
  phone.send({type: 'live:position', ...place});
  phone.send({type: 'timer:set', id: randomUUID(), revision: 0, dueAt});
  phone.send({type: 'sos:send', id: randomUUID(), ...place});
  await phone.settle();
  return phone;
}

/** Ana has used every feature, with Ben, and none of her jobs has run yet. */
export async function fullAccount(server) {
  const signIn = async name => ({
    ...(await server.signIn({displayName: name})),
    name,
  });
  const [ana, ben, blocked, blocker, inviter] = await Promise.all(
    ['Ana', 'Ben', 'Blocked', 'Blocker', 'Inviter'].map(signIn),
  );
  await (await signIn('Gone')).delete('/account');
  await train(server, ana);
  await connectDevices(server, ana);
  await subscribe(server, ana);
  await befriend(server, ana, ben);
  await befriend(server, ben, ana);
  await ana.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${ana.id}`);
  const {email} = ana;
  await inviter.post('/circle/invites', {email});
  await server.anonymous.post('/auth/link', {email});
  await server.anonymous.post('/account/delete', {email});
  const ad = {sponsor: 'Shop', title: 'Shoes', text: 'New', button: 'See'};
  await server.db
    .insertInto('ads')
    .values({...ad, link: 'https://shop.test'})
    .execute();
  return {ana, ben, inviter, phone: await getIntoTrouble(server, ana)};
}

/** The rows of every table as text, by the table's name. */
export async function dumpTables({app}, schema = 'public') {
  const {rows: tables} = await app.pool.query(
    `select tablename from pg_tables
     where schemaname = $1 and tablename not like 'kysely%'`,
    [schema],
  );
  const dump = {};
  for (const {tablename} of tables) {
    const {rows} = await app.pool.query(
      `select whole::text from ${schema}.${tablename} whole`,
    );
    dump[tablename] = rows.map(row => row.whole);
  }
  return dump;
}
