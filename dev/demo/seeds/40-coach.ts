import {randomUUID} from 'node:crypto';
import {getAccount} from '@stridekin/core/api/account';
import {MINUTE_MS} from '@stridekin/core/clock';
import {answerQuestion} from '../../../server/features/coach/ask';
import {scriptedCoach} from '../../coach/scriptedCoach';
import type {DemoAccount, DemoWorld} from '../DemoAccount';

export default async function seedCoach({app, ana, ben, cleo, now}: DemoWorld) {
  // Even with COACH_URL set, starting up must not wait for a model.
  const coach = {db: app.db, log: app.log, model: scriptedCoach};
  async function ask(account: DemoAccount, text: string, minutesAgo: number) {
    const user = await account.call(getAccount, {});
    const askedAt = now - minutesAgo * MINUTE_MS;
    await answerQuestion(coach, user, {id: randomUUID(), text}, askedAt);
  }

  await ask(ana, 'What should I eat before I head out?', 30);
  await ask(ana, 'Am I on track?', 20);
  await ask(ana, 'I can’t run on Sunday. What should I do?', 10);
  await ask(ben, 'How was my last week?', 20);
  await ask(ben, 'What are my paces?', 10);
  await ask(cleo, 'What is coming up this week?', 10);
}
