import {randomUUID} from 'node:crypto';
import {
  changeEvent,
  createEvent,
  joinEventByCode,
  type EventTerms,
} from '@stridekin/core/api/events';
import {addDays} from '@stridekin/core/calendar';
import {createClubMates} from '../clubMates';
import type {DemoAccount, DemoWorld} from '../DemoAccount';

async function organise(
  organiser: DemoAccount,
  guests: DemoAccount[],
  terms: EventTerms,
) {
  const body = {...terms, id: randomUUID()};
  const {joinCode} = await organiser.call(createEvent, {body});
  for (const guest of guests) {
    await guest.call(joinEventByCode, {body: {code: joinCode ?? ''}});
  }
  return body;
}

export default async function seedEvents(world: DemoWorld) {
  const {ana, ben, cleo, today} = world;
  const mates = await createClubMates(world);
  // No one can join an event that has ended, so it is cut short afterwards.
  const {id, ...past} = await organise(cleo, [ana, ben], {
    name: 'Out every day',
    activity: 'any',
    metric: 'minutes',
    startDate: addDays(today, -45),
    endDate: addDays(today, 1),
    teamBased: true,
  });
  await cleo.call(changeEvent, {
    params: {id},
    body: {...past, endDate: addDays(today, -25)},
  });
  await organise(ana, [ben, cleo, ...mates], {
    name: 'Berlin to the Alps',
    activity: 'any',
    metric: 'distance',
    startDate: addDays(today, -17),
    endDate: addDays(today, 10),
    teamBased: true,
  });
  await organise(ben, [cleo, ...mates], {
    name: 'Longest day out',
    activity: 'any',
    metric: 'minutes',
    startDate: addDays(today, -8),
    endDate: addDays(today, 20),
    teamBased: false,
  });
}
