import {
  countUnread,
  listCircleMessages,
  listInbox,
  markRead,
  sendCircleMessage,
} from '@stridekin/core/api/inbox';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {countUnreadItems, itemsOf, markItemsRead, pageOfItems} from './items';
import {listMessages, sendMessage} from './messages';

export default async function inboxRoutes(app: FastifyInstance) {
  const {db} = app;

  route(app, listInbox, ({user, query}) =>
    pageOfItems(itemsOf(db, user.id), query),
  );

  route(app, countUnread, ({user}) => countUnreadItems(db, user.id));

  route(app, markRead, ({user, body, now}) =>
    markItemsRead(db, user.id, body.ids, now),
  );

  route(app, sendCircleMessage, ({user, body, now}) =>
    sendMessage(db, user.id, body, now),
  );

  route(app, listCircleMessages, ({user, params, query}) =>
    listMessages(db, user.id, params.id, query),
  );
}
