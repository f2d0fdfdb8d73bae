import type {Generated} from 'kysely';
import type {Timestamp} from '../../db/tables';

declare module '../../db/tables' {
  interface Tables {
    stories: {
      id: string;
      userId: string;
      workoutId: string | null;
      mediaKey: string;
      aspectRatio: number;
      caption: string;
      likeCount: Generated<number>;
      createdAt: Timestamp;
    };
    likes: {storyId: string; userId: string};
  }
}
