import type {Contact} from '@stridekin/core/api/circle';
import {
  countUnread,
  listCircleMessages,
  listInbox,
  markRead,
  sendCircleMessage,
  type InboxItem,
} from '@stridekin/core/api/inbox';
import {ALERT_OPEN_MS} from '@stridekin/core/circle/limits';
import {useEffect} from 'react';
import {useSession} from '../contexts/SessionContext';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {newId} from '../tasks/newId';
import {isWriteTo, stateOf, type WriteState} from '../tasks/outbox/writes';
import {usePagedQuery, type Paged} from './usePagedQuery';
import {useServerQuery} from './useServerQuery';

export const useInbox = () => usePagedQuery(listInbox, {query: {}});

export const useUnreadCount = () =>
  useServerQuery(countUnread, {}).data?.count ?? 0;

// An open alert is read by answering it, not by scrolling past it.
const isReadBySight = ({kind, createdAt}: InboxItem, now: number) =>
  (kind !== 'sos' && kind !== 'overdue') ||
  now - Date.parse(createdAt) > ALERT_OPEN_MS;

/** Items that miss this stay unread, and are marked when they are next shown. */
export function useMarkRead(items: InboxItem[] | undefined): void {
  const session = useSession();
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    const now = session.device.clock.now();
    const unread = items?.filter(
      item => !item.read && isReadBySight(item, now),
    );
    if (isOnScreen && unread?.length) {
      const body = {ids: unread.map(item => item.id)};
      const marked = session.api.call(markRead, {body});
      Promise.allSettled([marked.then(() => session.refresh(countUnread))]);
    }
  }, [isOnScreen, items, session]);
}

export interface CircleMessage {
  id: string;
  text: string;
  isOwn: boolean;
  sentAt: number;
  state: WriteState;
}

/** The notes between the user and one person, newest first, unsent ones too. */
export function useConversation(contactId: string): Paged<CircleMessage> {
  const list = usePagedQuery(listCircleMessages, {
    params: {id: contactId},
    query: {},
  });
  useMarkRead(list.data);

  const stored = (list.data ?? []).map((item): CircleMessage => ({
    id: item.id,
    text: item.text ?? '',
    isOwn: item.from.id !== contactId,
    sentAt: Date.parse(item.createdAt),
    state: 'delivered',
  }));
  const unsent = list.writes.flatMap(write => {
    if (!isWriteTo(write, sendCircleMessage)) {
      return [];
    }
    const {id, text, toUserId} = write.request.body;
    const isMissing =
      toUserId === contactId && !stored.some(each => each.id === id);
    const state = stateOf(write);
    return isMissing
      ? {id, text, isOwn: true, sentAt: write.queuedAt, state}
      : [];
  });
  const all = [...unsent.reverse(), ...stored];
  return {...list, data: list.data || all.length > 0 ? all : undefined};
}

export function useSendMessage() {
  const {outbox} = useSession();
  return (to: Contact, text: string) =>
    outbox.add(
      sendCircleMessage,
      {body: {id: newId(), toUserId: to.id, text}},
      {entity: `messages:${to.id}`, label: `Message to ${to.name}`},
    );
}
