import {addDays, type LocalDate} from '../../calendar';
import {holdsBack, isVerySore, LOW_SCORE} from '../../readiness/score';
import {listInWords} from '../../text';
import {canBeEased} from '../edits';
import {CHECK_IN_REACH_DAYS} from '../limits';
import {
  between,
  isCardio,
  isDemanding,
  isHard,
  lastChangeOf,
  madeEasy,
  withLastChangeUndone,
} from '../sessions';
import type {CheckIn, Plan, PlannedSession} from '../types';
import {nameWithDay} from '../wording';
import {clearInjury, withInjuryRest, withoutInjury} from './injury';
import {adapted} from './rebuild';

/** Takes back what an earlier check-in of the same day did. */
function withoutCheckInOf(date: LocalDate, plan: Plan): Plan {
  const healthy =
    plan.injury?.since === date ? withoutInjury(plan, date) : plan;
  const sessions = healthy.sessions.map(session => {
    const change = lastChangeOf(session);
    const eased = change?.cause === 'low_readiness' && change.on === date;
    return eased && session.status !== 'done'
      ? withLastChangeUndone(session)
      : session;
  });
  return {...healthy, sessions};
}

function lowScoreReason(score: number, eased: PlannedSession[]): string {
  const became = eased.length > 1 ? 'easy runs' : 'an easy run';
  return eased.length > 0
    ? `Readiness was ${score}, so ${listInWords(eased.map(nameWithDay))} became ${became}.`
    : `Readiness was ${score}, and the next three days hold nothing hard.`;
}

function afterInjury(plan: Plan, {date, injuryArea}: CheckIn): Plan {
  const injury = {since: plan.injury?.since ?? date, area: injuryArea};
  const adaptReason =
    'You reported an injury, so runs, walks and strength become rest until you clear it.';
  return withInjuryRest({...plan, injury, adaptReason}, date);
}

function afterLowScore(plan: Plan, {date, score}: CheckIn): Plan {
  const until = addDays(date, CHECK_IN_REACH_DAYS);
  const hard = between(plan.sessions, date, until).filter(
    session => isHard(session) && session.status !== 'done',
  );
  const sessions = plan.sessions.map(session =>
    hard.includes(session) ? madeEasy(session, 'low_readiness', date) : session,
  );
  return {...plan, sessions, adaptReason: lowScoreReason(score, hard)};
}

/** Holds a fresh low score against sessions that were planned after it. */
export function withLowScoreEasing(plan: Plan, today: LocalDate): Plan {
  const {checkIn, adaptReason} = plan;
  return checkIn && holdsBack(checkIn, today)
    ? {...afterLowScore(plan, checkIn), adaptReason}
    : plan;
}

function verdictOf({injured, score}: CheckIn) {
  if (injured) {
    return 'rest';
  }
  return score < LOW_SCORE ? 'ease' : 'carry on';
}

/**
 * Adapts the plan to a check-in. One without the injury flag clears an injury,
 * and one that is older than the plan's latest comes too late to matter.
 */
export function applyCheckIn(plan: Plan, checkIn: CheckIn, at: string): Plan {
  const {id, date} = checkIn;
  const latest = plan.checkIn;
  if (latest?.id === id || date < (latest?.date ?? plan.keptFrom)) {
    return plan;
  }
  const verdict = verdictOf(checkIn);
  let next = withoutCheckInOf(date, {...plan, checkIn, adaptReason: null});
  if (verdict === 'rest') {
    next = afterInjury(next, checkIn);
  } else {
    next = clearInjury(next, {date, at});
    next = verdict === 'ease' ? afterLowScore(next, checkIn) : next;
  }

  const verdictSoFar = latest?.date === date ? verdictOf(latest) : 'carry on';
  if (verdict === verdictSoFar && checkIn.injured === (plan.injury !== null)) {
    return {...next, adaptReason: plan.adaptReason};
  }
  const reason = next.adaptReason ?? 'Your sessions are back as planned.';
  return adapted({...next, version: plan.version}, reason, at);
}

/**
 * What a very sore athlete is offered to have eased: hard and long
 * runs, and today's outing unless the check-in has eased it already.
 */
export function sessionsToSpare(
  plan: Plan,
  today: LocalDate,
): PlannedSession[] {
  if (plan.checkIn?.date !== today || !isVerySore(plan.checkIn)) {
    return [];
  }
  const isTodaysOuting = (session: PlannedSession) =>
    session.date === today &&
    isCardio(session) &&
    lastChangeOf(session)?.cause !== 'low_readiness';
  return between(plan.sessions, today, addDays(today, CHECK_IN_REACH_DAYS))
    .filter(canBeEased)
    .filter(session => isDemanding(session) || isTodaysOuting(session));
}
