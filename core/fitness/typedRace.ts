import {z} from 'zod';
import {dateField} from '../api/fields';
import {raceDistanceField} from '../api/plan';
import {daysBetween, type LocalDate} from '../calendar';
import type {Units} from '../units';
import {typedMetres, typedNumber} from '../workout/typed';
import {RACE_COUNTS_DAYS} from './paces';
import {raceTimeProblem} from './vdot';

/** The form for a race result. Without a `knownM`, the distance is typed. */
export function typedRaceSchema(units: Units, today: LocalDate) {
  const timePart = typedNumber('Use digits.');
  const fields = z.object({
    knownM: z.number().nullable(),
    distance: typedMetres(units),
    date: dateField
      .refine(date => date <= today, 'That day has not come yet.')
      .refine(
        date => daysBetween(date, today) <= RACE_COUNTS_DAYS,
        'Choose a race from the last year.',
      ),
    hours: timePart,
    minutes: timePart,
    seconds: timePart,
  });

  return fields.transform(
    ({date, hours, minutes, seconds, ...form}, context) => {
      const distanceM = form.knownM ?? Math.round(form.distance);
      const elapsedS = Math.round(hours * 3600 + minutes * 60 + seconds);
      const tooFar = raceDistanceField.safeParse(distanceM).error?.issues[0];
      const message = tooFar?.message ?? raceTimeProblem(distanceM, elapsedS);
      if (message) {
        context.addIssue({
          code: 'custom',
          path: [tooFar ? 'distance' : 'knownM'],
          message,
        });
      }
      return {date, distanceM, elapsedS};
    },
  );
}
