import type {User} from '@stridekin/core/api/account';
import type {CoachMessage} from '@stridekin/core/api/coach';
import {briefOf} from '@stridekin/core/coach/brief';
import {checkSuggestion} from '@stridekin/core/coach/proposals';
import {referralFor} from '@stridekin/core/coach/referral';
import type {FastifyBaseLogger} from 'fastify';
import {withLock, type Database} from '../../db/database';
import {conflict, HttpError} from '../../http/errors';
import type {CoachModel} from './CoachModel';
import {
  addExchange,
  findExchange,
  findReply,
  recentExchanges,
  removeExchange,
  saveReply,
  type Question,
  type Reply,
} from './exchanges';
import {releaseAbandoned, requireQuota} from './quota';
import {loadTraining} from './training';

interface Coach {
  db: Database;
  log: FastifyBaseLogger;
  model: CoachModel | undefined;
}

const NOT_POSSIBLE =
  'That change is not possible in your plan, so there is nothing to apply.';

const unavailable = () =>
  new HttpError(
    503,
    'coach_unavailable',
    'The coach is unavailable at the moment. This message was not counted.',
  );

const unanswered = () =>
  new HttpError(
    503,
    'coach_failed',
    'The coach could not answer just now. This message was not counted.',
  );

/** Finds the question if it was asked before, or else gives it a place. */
function admit(db: Database, user: User, question: Question, now: number) {
  return withLock(db, `coach:${user.id}`, async transaction => {
    await releaseAbandoned(transaction, user.id, now);
    const known = await findExchange(transaction, user.id, question);
    if (known?.reply === null) {
      throw conflict(
        'The coach is still working on this message. Try again in a moment.',
        'coach_busy',
      );
    }
    if (known) {
      return known;
    }
    const referral = referralFor(question.text);
    if (!referral) {
      await requireQuota(transaction, user, now);
    }
    return addExchange(transaction, user.id, {...question, referral}, now);
  });
}

async function consult(
  {db, log, model}: Coach,
  user: User,
  question: string,
  now: number,
): Promise<Reply> {
  if (!model) {
    throw unavailable();
  }
  const [training, earlier] = await Promise.all([
    loadTraining(db, user, now),
    recentExchanges(db, user.id, now),
  ]);
  const {text, suggestion} = await model
    .answer({brief: briefOf(training), earlier, question})
    .catch(err => {
      log.warn({err}, 'the coach model failed');
      throw unanswered();
    });
  if (!suggestion) {
    return {text};
  }
  const {plan, today} = training;
  const proposal = plan && checkSuggestion(suggestion, plan, today);
  return proposal ? {text, proposal} : {text: `${text}\n\n${NOT_POSSIBLE}`};
}

/** Answers a question once. No lock or connection is held while a model works. */
export async function answerQuestion(
  coach: Coach,
  user: User,
  question: Question,
  now: number,
): Promise<CoachMessage> {
  const {db} = coach;
  const {id, reply} = await admit(db, user, question, now);
  if (reply === null) {
    try {
      await saveReply(db, id, await consult(coach, user, question.text, now));
    } catch (error) {
      await removeExchange(db, id);
      throw error;
    }
  }
  const message = await findReply(db, user.id, id);
  if (!message) {
    throw unanswered();
  }
  return message;
}
