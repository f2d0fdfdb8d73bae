import {randomUUID} from 'node:crypto';
import {
  createEvent,
  joinEventByCode,
  type EventTerms,
} from '@stridekin/core/api/events';
import {addDays} from '@stridekin/core/calendar';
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
}

export default async function seedEvents({
  ana,
  ben,
  cleo,
  rosa,
  today,
}: DemoWorld) {
  await organise(ana, [ben, cleo, rosa], {
    name: 'Berlin to the sea',
    activity: 'any',
    metric: 'distance',
    startDate: addDays(today, -17),
    endDate: addDays(today, 10),
    teamBased: true,
  });
  await organise(ben, [cleo], {
    name: 'Longest day out',
    activity: 'any',
    metric: 'minutes',
    startDate: addDays(today, -8),
    endDate: addDays(today, 20),
    teamBased: false,
  });
}
