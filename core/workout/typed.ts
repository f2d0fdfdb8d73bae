import {z} from 'zod';
import {dateField} from '../api/fields';
import {titleField} from '../api/workouts';
import {isoAt, type Clock} from '../clock';
import {parseDecimal} from '../numbers';
import {momentOfWallTime} from '../timeZone';
import {formatSpeed, toMetres, UNIT_NAMES, type Units} from '../units';
import {ACTIVITIES, coversDistance, type Activity} from './activity';

const LONGEST_TYPED_S = 48 * 3600;
const FARTHEST_ON_A_TREADMILL_M = 250_000;
const fastestMps = (type: Activity) => (type === 'cycle' ? 25 : 11);

/** A number as typed on a keypad, and zero when the field is left empty. */
export function typedNumber(message: string) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? 0 : parseDecimal(text)))
    .pipe(z.number(message));
}

const askForDistance = (units: Units) =>
  `Enter the distance in ${UNIT_NAMES[units].many}, such as 5.0.`;

export function typedMetres(units: Units) {
  return typedNumber(askForDistance(units)).transform(distance =>
    toMetres(distance, units),
  );
}

/** A treadmill console's reading, typed in the athlete's units, as metres. */
export function consoleDistanceField(units: Units) {
  return typedMetres(units).refine(
    metres => metres > 0 && metres <= FARTHEST_ON_A_TREADMILL_M,
    askForDistance(units),
  );
}

interface Typist {
  units: Units;
  timeZone: string;
  clock: Pick<Clock, 'now'>;
}

/** The form for adding a workout by hand. It gives the fields of an upload. */
export function typedWorkoutSchema({units, timeZone, clock}: Typist) {
  const timePart = typedNumber('Enter the duration in digits.');
  const fields = z.object({
    type: z.enum(ACTIVITIES),
    date: dateField,
    time: z.iso.time('Choose a start time.'),
    hours: timePart,
    minutes: timePart,
    seconds: timePart,
    distance: typedMetres(units),
    title: titleField,
  });

  return fields.transform((form, context) => {
    const {type, title} = form;
    const start = momentOfWallTime(`${form.date}T${form.time}`, timeZone);
    const durationS = form.hours * 3600 + form.minutes * 60 + form.seconds;
    const distanceM = coversDistance(type) ? form.distance : 0;
    const refuse = (field: keyof typeof form, message: string) =>
      context.addIssue({code: 'custom', path: [field], message});

    if (start > clock.now()) {
      refuse('time', 'That time has not come yet.');
    }
    if (durationS < 1) {
      refuse('minutes', 'Enter how long it took.');
    } else if (durationS > LONGEST_TYPED_S) {
      refuse('hours', 'Enter up to 48 hours.');
    } else if (distanceM / durationS > fastestMps(type)) {
      const speed = formatSpeed(distanceM / durationS, units);
      refuse(
        'distance',
        `That would be ${speed}. Check the distance and time.`,
      );
    }
    return {
      type,
      title,
      timeZone,
      startAt: isoAt(start),
      durationS,
      movingS: durationS,
      distanceM: distanceM || null,
      byHand: true,
    };
  });
}
