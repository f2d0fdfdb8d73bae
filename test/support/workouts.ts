import {randomUUID} from 'node:crypto';
import {moveBy} from '@stridekin/core/track/geo';
import {encodeRoute} from '@stridekin/core/track/routeCodec';

const BERLIN = {lat: 52.5145, lon: 13.3501};

/** One lap of a circle at an even pace, with a point every `everyS` seconds. */
function lap({startAt, durationS, distanceM, hr, indoors, everyS}) {
  const radius = distanceM / (2 * Math.PI);
  const count = Math.ceil(durationS / everyS);
  return Array.from({length: count + 1}, (_, index) => {
    const share = index / count;
    const angle = 2 * Math.PI * share;
    const place = moveBy(BERLIN, {
      east: radius * Math.sin(angle),
      north: radius * Math.cos(angle),
    });
    return {
      t: Date.parse(startAt) + Math.round(share * durationS * 1000),
      ...(indoors ? {lat: null, lon: null} : place),
      altM: indoors ? null : 60 - 20 * Math.cos(angle),
      accuracyM: null,
      hr,
      distanceM: share * distanceM,
      movingS: share * durationS,
    };
  });
}

/** 5 km in 25:00 from the phone, as core takes it, unless told otherwise. */
export function anArrival({
  startAt = '2027-03-01T07:00:00.000Z',
  durationS = 1500,
  distanceM = 5000,
  hr = null,
  indoors = false,
  everyS = 10,
  ...fields
} = {}) {
  return {
    id: randomUUID(),
    userId: 'athlete',
    type: 'run',
    source: 'phone',
    deviceId: 'phone',
    timeZone: 'UTC',
    startAt,
    durationS,
    movingS: durationS,
    distanceM,
    route: [lap({startAt, durationS, distanceM, hr, indoors, everyS})],
    ...fields,
  };
}

/** The same, as the body of `POST /workouts`. */
export function anUpload(fields = {}) {
  const arrival = anArrival(fields);
  const route = arrival.route.length > 0 ? encodeRoute(arrival.route) : null;
  return {...arrival, route};
}

/** Uploads a workout as the client's user, and gives its id. */
export async function addWorkout(client, fields = {}) {
  const upload = anUpload(fields);
  const {status, body} = await client.post('/workouts', upload);
  if (status !== 200) {
    throw new Error(`The upload was refused: ${body.message}`);
  }
  return upload.id;
}
