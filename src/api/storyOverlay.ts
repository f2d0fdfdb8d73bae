import type {User} from '@stridekin/core/api/account';
import {deleteStory, likeStory, type Story} from '@stridekin/core/api/stories';
import {isoAt} from '@stridekin/core/clock';
import type {LocalFile} from '../device/files';
import {isWriteTo, stateOf, type Write} from '../tasks/outbox/writes';
import type {StoryDraft} from './storyWrites';

type Author = Pick<User, 'id' | 'displayName'>;

export interface FeedStory extends Story {
  /** This device's copy, until the story has come back from the server. */
  photo?: LocalFile;
  isUnsent?: boolean;
  refusal?: string;
}

function preview(
  draft: StoryDraft,
  post: Write,
  writes: Write[],
  author: Author,
): FeedStory {
  const parts = writes.filter(write => write.entity === post.entity);
  return {
    ...draft,
    userId: author.id,
    authorName: author.displayName || 'You',
    mediaKey: draft.id,
    aspectRatio: 1,
    likeCount: 0,
    liked: false,
    createdAt: isoAt(post.queuedAt),
    photo: parts.find(write => write.file)?.file,
    isUnsent: stateOf(post) !== 'delivered',
    refusal: parts.find(write => write.refusal)?.refusal,
  };
}

function withLike(story: FeedStory, liked: boolean): FeedStory {
  const likeCount = story.likeCount + Number(liked) - Number(story.liked);
  return {...story, liked, likeCount};
}

/** The feed as it will be once the server has these writes. */
export function feedAfter(
  writes: Write[],
  fetched: Story[],
  author: Author,
): FeedStory[] {
  function apply(stories: FeedStory[], write: Write): FeedStory[] {
    const draft = write.storyDraft;
    if (draft && !stories.some(story => story.id === draft.id)) {
      return [preview(draft, write, writes, author), ...stories];
    }
    if (isWriteTo(write, deleteStory)) {
      return stories.filter(story => story.id !== write.request.params.id);
    }
    if (isWriteTo(write, likeStory)) {
      const {params, body} = write.request;
      return stories.map(story =>
        story.id === params.id ? withLike(story, body.liked) : story,
      );
    }
    return stories;
  }
  return writes.reduce(apply, fetched);
}
