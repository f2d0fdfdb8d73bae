import {z} from 'zod';
import {ACTIVITIES, type Activity} from '../workout/activity';
import {defineEndpoint} from './endpoint';
import {idField, idParams, requiredTextField} from './fields';
import {pageOf, pageQuery} from './paging';

export const IMPORT_LIMITS = {
  /** One workout file, packed or unpacked. A day of TCX at 1 Hz is 60 MB. */
  fileMb: 100,
  /** FIT is ten times as dense as TCX. */
  fitMb: 25,
  fileWorkouts: 500,
  zipMb: 4096,
  /** Not counting photos and tables, which are never unpacked. */
  zipUnpackedMb: 20_480,
  zipFiles: 200_000,
  /** A ZIP, in a ZIP, in a ZIP. */
  zipDepth: 3,
  zipsAtOnce: 10,
};

export const LINK_LIFE_DAYS = 180;

const linkSchema = z.object({
  provider: z.literal('sports_watch'),
  status: z.enum(['linked', 'expired', 'unlinked']),
  expiresAt: z.string().nullable(),
  lastSyncAt: z.string().nullable(),
});

export type SportsWatchLink = z.output<typeof linkSchema>;

export const getSportsWatchLink = defineEndpoint({
  method: 'GET',
  path: '/connections/sports_watch',
  summary: 'The state of the sports-watch link',
  access: ['app'],
  response: linkSchema,
});

export const linkSportsWatch = defineEndpoint({
  method: 'POST',
  path: '/connections/sports_watch',
  summary:
    'Issue a key that can only upload workout files, ending the last one',
  access: ['app'],
  response: linkSchema.extend({key: z.string(), uploadUrl: z.string()}),
});

export const unlinkSportsWatch = defineEndpoint({
  method: 'DELETE',
  path: '/connections/sports_watch',
  summary: 'Revoke the upload key',
  access: ['app'],
});

export const FILE_OUTCOMES = [
  'imported',
  'merged',
  'duplicate',
  'refused',
] as const;
export type FileOutcome = (typeof FILE_OUTCOMES)[number];

const progressSchema = z.object({
  /** Grows when a ZIP inside the ZIP is opened. */
  total: z.number(),
  imported: z.number(),
  merged: z.number(),
  duplicate: z.number(),
  refused: z.number(),
  /** Files that turned out to be no workouts. */
  skipped: z.number(),
});

export type ZipProgress = z.output<typeof progressSchema>;

const importSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  /** A ZIP is `unpacking`, then `finished`. */
  status: z.enum([...FILE_OUTCOMES, 'unpacking', 'finished']),
  /** Why the file brought no workout. */
  reason: z.string().nullable(),
  /** What the file led to, less any workout deleted since. */
  workouts: z.array(
    z.object({
      id: z.string(),
      type: z.enum(ACTIVITIES),
      title: z.string(),
      date: z.string(),
    }),
  ),
  /** Only for a ZIP. */
  progress: progressSchema.nullable(),
  createdAt: z.string(),
});

export type Import = z.output<typeof importSchema>;

export const uploadImport = defineEndpoint({
  method: 'POST',
  path: '/imports',
  summary: 'Import a FIT, TCX or GPX file, gzipped or not, or a ZIP of many',
  access: ['app', 'import'],
  upload: true,
  query: z.object({
    externalId: requiredTextField('The external id', 200).optional(),
  }),
  response: importSchema,
});

export const listImports = defineEndpoint({
  method: 'GET',
  path: '/imports',
  summary: 'What arrived and how each ended; with zipId, the files of that ZIP',
  access: ['app'],
  query: pageQuery.extend({
    zipId: idField.optional(),
    status: z.enum(FILE_OUTCOMES).optional(),
  }),
  response: pageOf(importSchema),
});

export const exportGpx = defineEndpoint({
  method: 'GET',
  path: '/workouts/:id/gpx',
  summary: 'A workout as a GPX file',
  access: ['app'],
  params: idParams,
  produces: 'application/gpx+xml',
});

export function gpxFileName(workout: {date: string; type: Activity}): string {
  return `stridekin-${workout.date}-${workout.type}.gpx`;
}
