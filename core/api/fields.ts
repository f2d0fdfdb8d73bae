import {z} from 'zod';
import {cleanText, countCharacters} from '../text';
import {isTimeZone} from '../timeZone';

const EARLIEST_DATE = '1970-01-01';
const LATEST_DATE = '2200-01-01';
const isInRange = (date: string) => date >= EARLIEST_DATE && date < LATEST_DATE;
const OUT_OF_RANGE = 'The date must lie between 1970 and 2199.';

export const idField = z.guid().toLowerCase();
export const idParams = z.object({id: idField});

export const dateField = z.iso
  .date('Give the date as YYYY-MM-DD.')
  .refine(isInRange, OUT_OF_RANGE);

export const momentField = z.iso
  .datetime({offset: true})
  .refine(isInRange, OUT_OF_RANGE);

export const timeZoneField = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Give a time zone such as Europe/Berlin.');

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

const NOT_AN_EMAIL = 'Enter an email address such as name@example.com.';

export const emailField = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_EMAIL)
  .pipe(z.email(NOT_AN_EMAIL));

// Cleaning can shorten text, but never by enough to let such a length through.
const hopelessLength = (limit: number) => limit * 10 + 1000;

/** Text that a person typed. `name` opens its error, as in "The title". */
export function textField(name: string, limit: number) {
  const tooLong = `${name} can have up to ${limit} characters.`;
  return z
    .string()
    .max(hopelessLength(limit), {error: tooLong, abort: true})
    .overwrite(cleanText)
    .refine(text => countCharacters(text) <= limit, tooLong)
    .meta({maxLength: limit});
}

export function requiredTextField(name: string, limit: number) {
  return textField(name, limit).min(1, `${name} cannot be empty.`);
}
