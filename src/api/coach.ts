import {
  getCoachUsage,
  getWeeklyReview,
  listCoachMessages,
  reportCoachReply,
  type ReportReason,
} from '@stridekin/core/api/coach';
import {useEffect} from 'react';
import {useSession} from '../contexts/SessionContext';
import {useObservable} from '../hooks/useObservable';
import {createCoachChat} from '../tasks/coach/CoachChat';
import {usePagedQuery} from './usePagedQuery';
import {useServerQuery} from './useServerQuery';

export const useCoachChat = () => useSession().task(createCoachChat);

export const useCoachUsage = () => useServerQuery(getCoachUsage, {}).data;

export const useWeeklyReview = () => useServerQuery(getWeeklyReview, {});

/** The server's messages and the questions that it lacks, both newest first. */
export function useCoachMessages() {
  const chat = useCoachChat();
  const {questions} = useObservable(chat.state);
  const messages = usePagedQuery(listCoachMessages, {query: {}});
  const {data: stored} = messages;
  useEffect(() => {
    chat.forget(stored?.map(message => message.id) ?? []);
  }, [chat, questions, stored]);
  const open = questions.filter(
    ({id}) => !stored?.some(each => each.id === id),
  );
  return {messages, open: open.reverse()};
}

export function useReportReply() {
  const session = useSession();
  return async (id: string, reason: ReportReason) => {
    await session.api.call(reportCoachReply, {params: {id}, body: {reason}});
    await session.refresh(listCoachMessages);
  };
}
