import {z} from 'zod';
import {settingsSchema} from '../api/account';
import {parseDecimal} from '../numbers';

const {displayName, birthYear, maxHr} = settingsSchema.shape;

// Text that is no number goes on as NaN, for the setting's own rule to refuse.
const optionalNumber = z
  .string()
  .transform(text => (text.trim() === '' ? null : (parseDecimal(text) ?? NaN)));

/** The form for the athlete's own details. It gives a change of settings. */
export function typedDetailsSchema(thisYear: number) {
  return z.object({
    displayName,
    birthYear: optionalNumber
      .pipe(birthYear)
      .refine(
        year => year === null || year < thisYear,
        `Enter a year before ${thisYear}.`,
      ),
    maxHr: optionalNumber.pipe(maxHr),
  });
}
