import type {CoachAnswer} from '@stridekin/core/coach/answer';
import type {Brief} from '@stridekin/core/coach/brief';
import type {CoachModel} from '../../server/features/coach/CoachModel';
import * as changes from './changes';
import * as facts from './facts';
import type {Asked} from './reading';

const SIGNATURE = '(Scripted stand-in, not a model.)';

const NO_GOAL =
  'You have no goal yet, so there is no plan to go by. Set one under Plan. Until then, three easy outings of 20 to 30 minutes a week are a good start.';

type Script = (question: string, brief: Brief) => CoachAnswer | string;

const withPlan =
  (script: (asked: Asked) => CoachAnswer | string): Script =>
  (question, {plan, today}) =>
    plan ? script({question, plan, today}) : NO_GOAL;

/** The first that matches answers. */
const SCRIPTS: [RegExp, Script][] = [
  [/injur|hurt|pain|sprain|\b(ill|sick|fever|flu)\b/, facts.injury],
  [/why.*(chang|adapt|eas|rest)/, withPlan(facts.whyChanged)],
  [/\bmissed\b|catch up|make up/, facts.missedSessions],
  [/\b(skip|cancel|day off)\b/, withPlan(changes.skip)],
  [
    /can(.?|no)t (run|walk|train|make|do)|\b(move|swap|busy|away)\b|resched/,
    withPlan(changes.move),
  ],
  [/easier|shorter|too hard|tired|\bsore\b|\bease\b/, withPlan(changes.ease)],
  [/\b(eat|drink|fuel|shoes?|wear|stitch|sleep|rain)\b/, facts.nearestTip],
  [/(get|run|be) (faster|fitter)|improve/, facts.improving],
  [/\bpaces?\b|how fast/, withPlan(facts.paces)],
  [/on track|ready for|forecast|predict|goal|doing/, withPlan(facts.outlook)],
  [/readiness|recovered|should i (rest|push)/, withPlan(facts.readiness)],
  [/review|(last|my) week|progress/, facts.lastWeek],
  [/(last|latest) (run|walk|workout)|yesterday/, facts.lastWorkout],
  [/this week|next week|coming up|my plan/, withPlan(facts.weekAhead)],
  [
    /(to|mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|next/,
    withPlan(facts.nextSession),
  ],
];

/** Answers the common questions by rule, from the brief that a model would get. */
export const scriptedCoach: CoachModel = {
  async answer({question, brief}) {
    const asked = question.toLowerCase();
    const [, script = facts.nearestTip] =
      SCRIPTS.find(([pattern]) => pattern.test(asked)) ?? [];
    const result = script(asked, brief);
    const answer = typeof result === 'string' ? {text: result} : result;
    return {...answer, text: `${answer.text}\n${SIGNATURE}`};
  },
};
