import type {Brief} from '@stridekin/core/coach/brief';
import {INJURY_NOTICE} from '@stridekin/core/readiness/score';
import {listInWords} from '@stridekin/core/text';
import {ALL_TIPS} from '@stridekin/core/tips/choose';
import type {Tip} from '@stridekin/core/tips/types';
import {daysNamed, phraseFor, sessionMeant, when, type Asked} from './reading';

const sentences = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' ');

const bullets = (lines: string[]) => lines.map(line => `• ${line}`).join('\n');

const noWorkouts = ({lookBackDays}: Brief) =>
  `I see no workouts in the last ${lookBackDays} days. Record one, and ask me again.`;

export const injury = () =>
  `Do not train through pain or illness. Report an injury in your check-in, and the plan rests you until you clear it. ${INJURY_NOTICE}`;

export const missedSessions = () =>
  'Let missed sessions go: squeezing them in is how people get hurt. Carry on with the next one. After a week or more off, the plan restarts you lower by itself.';

export const improving = () =>
  'Regular weeks do more than any one session. Keep most of them easy enough to chat, give the hard day your best, and sleep well. Expect to notice it in about six weeks.';

export const outlook = ({plan}: Asked) =>
  sentences(
    plan.outlook,
    plan.forecast && `Your fitness points to a finish in ${plan.forecast}.`,
  );

export const readiness = ({plan}: Asked) =>
  plan.readiness
    ? `Your readiness is ${plan.readiness}`
    : 'Check in first, with your sleep and soreness, and I can tell you whether to push or ease off.';

export const paces = ({plan}: Asked) =>
  plan.paces
    ? `Your paces come from ${plan.paces.source}.\n${bullets(plan.paces.ranges)}`
    : 'Go by effort for now: on easy days you should be able to talk in whole sentences. Enter a recent race under Plan to get paces of your own.';

export function whyChanged({plan, today}: Asked) {
  const changed = plan.sessions.filter(session => session.change);
  const reasons = new Set(changed.map(session => session.change?.why));
  const before = changed
    .slice(0, 3)
    .map(({change, date}) => `${change?.was} ${when(date, today)}`);
  return changed.length > 0
    ? sentences(...reasons, `Before that, you had ${listInWords(before)}.`)
    : 'Nothing in the coming week has been changed. The plan adapts after a low readiness score, an injury or a week off.';
}

export function nextSession(asked: Asked) {
  const {plan, today} = asked;
  const [day] = daysNamed(asked);
  const session = sessionMeant(asked, day) ?? sessionMeant(asked, undefined);
  if (!session) {
    return weekAhead(asked);
  }
  return sentences(
    day && session.date !== day && `Nothing is due ${when(day, today)}.`,
    `Your ${phraseFor(session)} is ${when(session.date, today)}.`,
    session.how && `${session.how}.`,
    session.date === today && plan.readiness && readiness(asked),
  );
}

export function weekAhead({plan}: Asked) {
  const open = plan.sessions.filter(session => session.isOpen);
  const lines = open.map(({name, minutes}) => `${name}, ${minutes} min`);
  return open.length > 0
    ? `${plan.goal}. Coming up:\n${bullets(lines)}`
    : 'Your plan has only rest in the coming week.';
}

export function lastWeek(_: string, brief: Brief) {
  const {review, weeks} = brief;
  if (review) {
    return sentences(...review.findings, review.focus);
  }
  return weeks.length > 0
    ? `Your latest weeks:\n${bullets(weeks.slice(0, 4))}`
    : noWorkouts(brief);
}

export function lastWorkout(_: string, brief: Brief) {
  const [latest] = brief.workouts;
  return latest ? `Your latest was the ${latest}.` : noWorkouts(brief);
}

const COMMON_WORDS =
  /\b(what|when|should|how|the|and|for|you|your|can|with|are|does|run|runs|running|get|about|have|this|that|who|why)\b/g;

function stemsOf(text: string): string[] {
  const telling = text.toLowerCase().replace(COMMON_WORDS, '');
  const words = telling.match(/[a-z]{3,}/g) ?? [];
  return words.map(word => word.replace(/(ing|s)$/, ''));
}

export function nearestTip(question: string) {
  const stems = stemsOf(question);
  const shared = (text: string) =>
    stems.filter(stem => stemsOf(text).includes(stem)).length;
  const scoreOf = (tip: Tip) => 2 * shared(tip.title) + shared(tip.text);
  const best = ALL_TIPS.reduce((a, b) => (scoreOf(b) > scoreOf(a) ? b : a));
  return scoreOf(best) >= 2
    ? `${best.title}. ${best.text}`
    : 'I can tell you whether you are on track, what is next, your paces and why the plan changed, and I can move, ease or skip a session.';
}
