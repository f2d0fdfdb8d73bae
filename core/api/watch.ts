import {z} from 'zod';
import {sessionSchema} from '../plan/types';
import {userSchema} from './account';
import {defineEndpoint} from './endpoint';
import {textField} from './fields';

export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_CODE_LIFETIME_MIN = 10;

const pairingCodeField = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${PAIRING_CODE_LENGTH}}$`),
    `Enter the ${PAIRING_CODE_LENGTH} digits that your watch shows.`,
  );

/** All that a watch is told about the athlete. */
const wearerSchema = userSchema.pick({
  id: true,
  displayName: true,
  units: true,
  autoPause: true,
  vibrationCues: true,
});

export type Wearer = z.output<typeof wearerSchema>;

export const askToPair = defineEndpoint({
  method: 'POST',
  path: '/watch/pairing',
  summary: 'A code for a watch to show, or its token once that is confirmed',
  access: 'public',
  body: z.object({
    /** Made by the watch, which sends the same one until it has its token. */
    secret: z.string().min(32).max(200),
    name: textField('The name', 100),
  }),
  response: z.discriminatedUnion('status', [
    z.object({status: z.literal('waiting'), code: z.string()}),
    z.object({
      status: z.literal('paired'),
      token: z.string(),
      wearer: wearerSchema,
    }),
  ]),
});

const speedRange = z.object({slowMps: z.number(), fastMps: z.number()});

const briefingSchema = z.object({
  wearer: wearerSchema,
  /** Today's run or walk, while it is still to be done. */
  session: sessionSchema.omit({changes: true}).nullable(),
  paces: z
    .record(z.enum(['easy', 'marathon', 'threshold', 'interval']), speedRange)
    .nullable(),
});

export type Briefing = z.output<typeof briefingSchema>;

export const getBriefing = defineEndpoint({
  method: 'GET',
  path: '/watch/today',
  summary: "Today's session, and the settings that recording needs",
  access: ['watch'],
  response: briefingSchema,
});

const companionSchema = z.object({
  provider: z.literal('watch_companion'),
  status: z.enum(['linked', 'unlinked']),
  name: z.string().nullable(),
  lastSyncAt: z.string().nullable(),
});

export type Companion = z.output<typeof companionSchema>;

export const getCompanion = defineEndpoint({
  method: 'GET',
  path: '/connections/watch_companion',
  summary: 'The paired watch and its last sync',
  access: ['app'],
  response: companionSchema,
});

export const pairCompanion = defineEndpoint({
  method: 'POST',
  path: '/connections/watch_companion',
  summary: 'Pair the watch that shows this code, in place of any other',
  access: ['app'],
  body: z.object({code: pairingCodeField}),
  response: companionSchema,
});

export const unpairCompanion = defineEndpoint({
  method: 'DELETE',
  path: '/connections/watch_companion',
  summary: 'Unpair the watch and revoke its token',
  access: ['app'],
});
