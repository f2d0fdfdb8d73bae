import {
  approveFollower,
  askToFollow,
  blockPerson,
  countPeople,
  listPeople,
  removeFollower,
  searchPeople,
  unblockPerson,
  unfollow,
} from '@stridekin/core/api/people';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {block, unblock} from './blocks';
import {approveFollow, endFollow, requestFollow} from './follows';
import {countRequests, findByName, peoplePage} from './lists';

export default async function peopleRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, searchPeople, async ({user, query}) => ({
    items: await findByName(db, user.id, query.name),
    nextCursor: null,
  }));

  route(app, countPeople, ({user}) => countRequests(db, user.id));

  route(app, listPeople, ({user, params, query}) =>
    peoplePage(db, user.id, params.list, query),
  );

  route(app, askToFollow, ({user, params, now}) =>
    requestFollow(db, {followerId: user.id, followedId: params.id}, now),
  );

  route(app, unfollow, ({user, params}) =>
    endFollow(db, {followerId: user.id, followedId: params.id}),
  );

  route(app, approveFollower, ({user, params}) =>
    approveFollow(db, {followerId: params.id, followedId: user.id}),
  );

  route(app, removeFollower, ({user, params}) =>
    endFollow(db, {followerId: params.id, followedId: user.id}),
  );

  route(app, blockPerson, ({user, params, now}) =>
    block(db, user, params.id, now),
  );

  route(app, unblockPerson, ({user, params}) =>
    unblock(db, user.id, params.id),
  );
}
