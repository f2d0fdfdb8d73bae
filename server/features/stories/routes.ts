import {
  deleteStory,
  likeStory,
  listStories,
  postStory,
} from '@stridekin/core/api/stories';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {feedPage} from './feed';
import {saveLike} from './likes';
import {addStory, removeStories} from './stories';

export default async function storyRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, listStories, ({user, query}) => feedPage(db, user.id, query));

  route(app, postStory, ({user, body, now}) => addStory(db, user, body, now));

  route(app, deleteStory, ({user, params}) =>
    removeStories(db, {userId: user.id, id: params.id}),
  );

  route(app, likeStory, ({user, params, body}) =>
    saveLike(db, user.id, params.id, body),
  );
}
