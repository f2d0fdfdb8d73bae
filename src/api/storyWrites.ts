import {uploadMedia} from '@stridekin/core/api/media';
import {
  deleteStory,
  likeStory,
  postStory,
  type Story,
} from '@stridekin/core/api/stories';
import type {LocalFile} from '../device/files';
import {newId} from '../tasks/newId';
import type {Outbox} from '../tasks/outbox/Outbox';
import {workoutEntity} from './workoutWrites';

export type StoryDraft = Pick<Story, 'id' | 'caption' | 'workoutId' | 'stats'>;

declare module '../tasks/outbox/writes' {
  interface WriteOptions {
    storyDraft?: StoryDraft;
  }
}

export const storyEntity = (id: string) => `story:${id}`;

/** Queues the photo and then the story. Saving it again starts both afresh. */
export async function saveStory(
  outbox: Outbox,
  {id, caption, workoutId, stats}: StoryDraft,
  photo: LocalFile,
) {
  const entity = storyEntity(id);
  const workouts = workoutId ? [workoutEntity(workoutId)] : [];
  await outbox.add(
    uploadMedia,
    {query: {id}},
    {
      entity,
      label: 'The photo for your story',
      file: photo,
      needs: workouts,
      supersedes: true,
    },
  );
  await outbox.add(
    postStory,
    {body: {id, mediaKey: id, caption, workoutId}},
    {
      entity,
      label: 'Your story',
      needs: [entity],
      storyDraft: {id, caption, workoutId, stats},
    },
  );
}

export function saveStoryDeletion(outbox: Outbox, id: string) {
  return outbox.add(
    deleteStory,
    {params: {id}},
    {entity: storyEntity(id), label: 'Deleting a story', supersedes: true},
  );
}

export function saveLike(outbox: Outbox, story: Story, liked: boolean) {
  return outbox.add(
    likeStory,
    {params: {id: story.id}, body: {liked, changeId: newId()}},
    {
      entity: `like:${story.id}`,
      label: `${liked ? 'Liking' : 'Unliking'} a story by ${story.authorName}`,
      supersedes: true,
    },
  );
}
