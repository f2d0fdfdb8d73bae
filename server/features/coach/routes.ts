import {
  askCoach,
  getCoachUsage,
  getWeeklyReview,
  listCoachMessages,
  reportCoachReply,
} from '@stridekin/core/api/coach';
import {reviewLastWeek} from '@stridekin/core/coach/review';
import {lowestTierWith, TIER_BENEFITS} from '@stridekin/core/tiers';
import type {FastifyInstance} from 'fastify';
import {notFound, upgradeNeeded} from '../../http/errors';
import {route} from '../../http/route';
import {answerQuestion} from './ask';
import {findReply, messagesPage} from './exchanges';
import {usageOf} from './quota';
import {addReport} from './reports';
import {loadTraining} from './training';

export default async function coachRoutes(app: FastifyInstance) {
  const {db, log} = app;
  const model = app.services.coachModel;

  route(app, askCoach, async ({user, body, now}) => ({
    reply: await answerQuestion({db, log, model}, user, body, now),
    usage: await usageOf(db, user, now),
  }));

  route(app, listCoachMessages, ({user, query}) =>
    messagesPage(db, user.id, query),
  );

  route(app, getCoachUsage, async ({user, now}) => ({
    ...(await usageOf(db, user, now)),
    isAvailable: model !== undefined,
  }));

  route(app, reportCoachReply, async ({user, params, body, now}) => {
    if (!(await findReply(db, user.id, params.id))) {
      throw notFound('reply');
    }
    await addReport(db, params.id, body.reason, now);
  });

  route(app, getWeeklyReview, async ({user, now}) => {
    if (!TIER_BENEFITS[user.tier].weeklyReview) {
      const {name} = TIER_BENEFITS[lowestTierWith('weeklyReview')];
      throw upgradeNeeded(`The weekly review comes with ${name}.`);
    }
    return reviewLastWeek(await loadTraining(db, user, now));
  });
}
