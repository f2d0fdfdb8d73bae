import {z} from 'zod';
import {defineEndpoint} from './endpoint';

/** SVG path data, stroked with round ends. `backPath` is drawn paler. */
const drawingSchema = z.object({
  viewBox: z.string(),
  path: z.string(),
  backPath: z.string(),
  strokeWidth: z.number(),
});

export type PoseDrawing = z.output<typeof drawingSchema>;

const poseSchema = z.object({
  name: z.string(),
  cue: z.string(),
  /** For each side. */
  seconds: z.number(),
  drawing: drawingSchema,
  /** Given for a pose that is held on the left and then on the right. */
  otherSide: drawingSchema.optional(),
});

export type YogaPose = z.output<typeof poseSchema>;

const routineSchema = z.object({
  id: z.string(),
  title: z.string(),
  focus: z.string(),
  purpose: z.string(),
  seconds: z.number(),
  poseCount: z.number(),
  cover: drawingSchema,
  /** Null on a tier without the yoga library. */
  poses: z.array(poseSchema).nullable(),
});

export type YogaRoutine = z.output<typeof routineSchema>;

export const listYogaRoutines = defineEndpoint({
  method: 'GET',
  path: '/yoga/routines',
  summary: 'The yoga library; on Free, without the poses',
  access: ['app'],
  response: z.object({items: z.array(routineSchema)}),
});
