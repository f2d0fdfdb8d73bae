import type {CoachMessage, Proposal} from '@stridekin/core/api/coach';
import type {PageQuery} from '@stridekin/core/api/paging';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import type {InferResult, NotNull} from 'kysely';
import type {Database} from '../../db/database';
import {newestFirst} from '../../db/paging';

/** Older talk is about a plan that has moved on since. */
const REMEMBERED_MS = 3 * DAY_MS;
const REMEMBERED_EXCHANGES = 6;

export interface Question {
  id: string;
  text: string;
}

export interface Reply {
  text: string;
  proposal?: Proposal;
}

const answered = (db: Database, userId: string) =>
  db
    .selectFrom('coachExchanges')
    .leftJoin('coachReports', 'exchangeId', 'id')
    .selectAll('coachExchanges')
    .select('reportedAt')
    .where('userId', '=', userId)
    .where('reply', 'is not', null)
    .$narrowType<{reply: NotNull}>();

type Answered = InferResult<ReturnType<typeof answered>>[number];

const questionOf = (row: Answered): CoachMessage => ({
  id: row.questionId,
  role: 'user',
  text: row.question,
  createdAt: row.askedAt,
});

const replyOf = (row: Answered): CoachMessage => ({
  id: row.id,
  role: 'coach',
  text: row.reply,
  createdAt: row.askedAt,
  proposal: row.proposal ?? undefined,
  isReferral: row.isReferral,
  isReported: row.reportedAt !== null,
});

export async function findReply(db: Database, userId: string, id: string) {
  const row = await answered(db, userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && replyOf(row);
}

export async function messagesPage(
  db: Database,
  userId: string,
  query: PageQuery,
) {
  const {items, nextCursor} = await newestFirst(
    answered(db, userId),
    {time: 'askedAt', id: 'id', timeOf: row => row.askedAt},
    query,
  );
  return {
    items: items.flatMap(row => [replyOf(row), questionOf(row)]),
    nextCursor,
  };
}

/** Newest first. */
export function recentExchanges(db: Database, userId: string, now: number) {
  return answered(db, userId)
    .where('askedAt', '>', isoAt(now - REMEMBERED_MS))
    .orderBy('askedAt', 'desc')
    .limit(REMEMBERED_EXCHANGES)
    .execute();
}

export function findExchange(db: Database, userId: string, {id}: Question) {
  return db
    .selectFrom('coachExchanges')
    .select(['id', 'reply'])
    .where('userId', '=', userId)
    .where('questionId', '=', id)
    .executeTakeFirst();
}

export function addExchange(
  db: Database,
  userId: string,
  question: Question & {referral?: string},
  now: number,
) {
  return db
    .insertInto('coachExchanges')
    .values({
      userId,
      questionId: question.id,
      question: question.text,
      askedAt: isoAt(now),
      reply: question.referral,
      isReferral: question.referral !== undefined,
    })
    .returning(['id', 'reply'])
    .executeTakeFirstOrThrow();
}

export async function saveReply(db: Database, id: string, reply: Reply) {
  const proposal = reply.proposal ? JSON.stringify(reply.proposal) : null;
  await db
    .updateTable('coachExchanges')
    .set({reply: reply.text, proposal})
    .where('id', '=', id)
    .execute();
}

export async function removeExchange(db: Database, id: string) {
  await db.deleteFrom('coachExchanges').where('id', '=', id).execute();
}
