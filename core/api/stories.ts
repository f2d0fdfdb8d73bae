import {z} from 'zod';
import {defineEndpoint} from './endpoint';
import {idField, idParams, textField} from './fields';
import {pageOf, pageQuery} from './paging';
import {summarySchema} from './workouts';

export const CAPTION_LIMIT = 500;

const storySchema = z.object({
  id: z.string(),
  userId: z.string(),
  authorName: z.string(),
  mediaKey: z.string(),
  /** The photo's width over its height. */
  aspectRatio: z.number(),
  caption: z.string(),
  likeCount: z.number(),
  /** Whether the caller likes it. */
  liked: z.boolean(),
  createdAt: z.string(),
  workoutId: z.string().nullable(),
  /** All that a story ever tells of its workout. */
  stats: summarySchema
    .pick({type: true, distanceM: true, movingS: true})
    .nullable(),
});

export type Story = z.output<typeof storySchema>;

export const newStorySchema = z.object({
  /** Makes the call safe to repeat. */
  id: idField.optional(),
  mediaKey: idField,
  caption: textField('The caption', CAPTION_LIMIT).default(''),
  workoutId: idField.nullish(),
});

export type NewStory = z.output<typeof newStorySchema>;

const likeSchema = z.object({
  liked: z.boolean(),
  /** A change whose id was seen before is not applied again. */
  changeId: idField.optional(),
});

export type Like = z.output<typeof likeSchema>;

export const listStories = defineEndpoint({
  method: 'GET',
  path: '/stories',
  summary: 'Stories by you, your circle and those you follow, newest first',
  access: ['app'],
  query: pageQuery,
  response: pageOf(storySchema),
});

export const postStory = defineEndpoint({
  method: 'POST',
  path: '/stories',
  summary: 'Post an uploaded photo with a caption',
  access: ['app'],
  body: newStorySchema,
  response: z.object({id: z.string()}),
});

export const deleteStory = defineEndpoint({
  method: 'DELETE',
  path: '/stories/:id',
  summary: 'Delete a story of your own, with its photo',
  access: ['app'],
  params: idParams,
});

export const likeStory = defineEndpoint({
  method: 'PUT',
  path: '/stories/:id/like',
  summary: 'Like a story, or take the like back',
  access: ['app'],
  params: idParams,
  body: likeSchema,
});
