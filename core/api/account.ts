import {z} from 'zod';
import {TIERS} from '../tiers';
import {UNITS} from '../units';
import {defineEndpoint} from './endpoint';
import {idField, requiredTextField, timeZoneField} from './fields';

const MAX_HR_RANGE = 'Maximum heart rate must be between 100 and 230.';
const BIRTH_YEAR_RANGE = 'Enter your year of birth, such as 1985.';

export const settingsSchema = z.object({
  displayName: requiredTextField('Your name', 50),
  units: z.enum(UNITS),
  timeZone: timeZoneField,
  /** True once the first questions are answered, with or without a goal. */
  onboarded: z.boolean(),
  maxHr: z
    .int(MAX_HR_RANGE)
    .min(100, MAX_HR_RANGE)
    .max(230, MAX_HR_RANGE)
    .nullable(),
  birthYear: z
    .int(BIRTH_YEAR_RANGE)
    .min(1900, BIRTH_YEAR_RANGE)
    .max(2100, BIRTH_YEAR_RANGE)
    .nullable(),
  voiceCues: z.boolean(),
  vibrationCues: z.boolean(),
  autoPause: z.boolean(),
  shareDuringWorkouts: z.boolean(),
  /** When to be reminded of the day's session, as HH:mm; null for never. */
  reminderTime: z.iso.time({precision: -1}).nullable(),
  /** Notifications for circle messages and invites. An SOS always notifies. */
  notifyCircle: z.boolean(),
  communityRulesAccepted: z.boolean(),
});

export type Settings = z.output<typeof settingsSchema>;

export const userSchema = settingsSchema.extend({
  id: z.string(),
  email: z.string(),
  /** Empty until the athlete gives one. */
  displayName: z.string(),
  tier: z.enum(TIERS),
  tierRenewsAt: z.string().nullable(),
  routeMarginM: z.number(),
  createdAt: z.string(),
});

export type User = z.output<typeof userSchema>;

export const getAccount = defineEndpoint({
  method: 'GET',
  path: '/account',
  summary: 'The signed-in user, with tier and settings',
  access: ['app'],
  response: userSchema,
});

export const changeSettings = defineEndpoint({
  method: 'PATCH',
  path: '/account',
  summary: 'Change some settings; a changeId seen before does nothing',
  access: ['app'],
  body: settingsSchema.extend({changeId: idField}).partial(),
  response: userSchema,
});
