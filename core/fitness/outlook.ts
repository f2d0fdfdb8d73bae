import {addDays, daysBetween, type LocalDate} from '../calendar';
import {formatDate} from '../dateText';
import {sum} from '../numbers';
import {raceClassOf} from '../plan/goals';
import {RECENT_DAYS} from '../plan/limits';
import {minutesDone, trainingBetween} from '../plan/progress';
import {between, cardioMinutes, isCardio, isOpen} from '../plan/sessions';
import type {Plan} from '../plan/types';
import {firstDayOf, racesWhileEasingBack} from '../plan/weeks';
import {formatStopwatch} from '../units';
import {forecastOf, type Forecast} from './forecast';
import {fitnessOf, type Fitness} from './paces';

export type OutlookStatus = 'on_track' | 'behind' | 'not_ready';

export const OUTLOOK_NAMES: Record<OutlookStatus, string> = {
  on_track: 'On track',
  behind: 'Behind',
  not_ready: 'Not ready',
};

export interface Outlook {
  status: OutlookStatus;
  /** Whole sentences, the gravest first. */
  reasons: string[];
  forecast: Forecast | null;
}

interface Finding {
  status: OutlookStatus;
  reason: string;
}

const GRAVEST_FIRST: OutlookStatus[] = ['not_ready', 'behind', 'on_track'];
const KEEPING_UP_DAYS = 28;
const KEEPING_UP_SHARE = 0.7;

/** The longest runs in the six weeks before a race: done, and still to come. */
export function longestRunsBefore(plan: Plan, raceDate: LocalDate) {
  const from = addDays(raceDate, -RECENT_DAYS);
  const eve = addDays(raceDate, -1);
  const doneS = trainingBetween(plan, from, eve).map(run => run.movingS);
  const coming = between(plan.sessions, from, eve).filter(
    session => isCardio(session) && isOpen(session),
  );
  return {
    coming,
    doneMin: Math.round(Math.max(0, ...doneS) / 60),
    comingMin: Math.max(0, ...coming.map(session => session.targetMin)),
  };
}

function enduranceFinding(plan: Plan): Finding | undefined {
  const neededMin = raceClassOf(plan.goal)?.readyRunMin;
  if (!neededMin || !plan.goal.targetDate) {
    return undefined;
  }
  const runs = longestRunsBefore(plan, plan.goal.targetDate);
  if (runs.doneMin >= neededMin) {
    return {
      status: 'on_track',
      reason: `Your longest recent run was ${runs.doneMin} minutes, and this distance calls for ${neededMin}.`,
    };
  }
  const keyRun = runs.coming.find(run => run.targetMin >= neededMin);
  if (keyRun) {
    return {
      status: 'on_track',
      reason: `This distance calls for a run of ${neededMin} minutes in the six weeks before the race. Your first is on ${formatDate(keyRun.date, 'long')}.`,
    };
  }
  const longestMin = Math.max(runs.doneMin, runs.comingMin);
  return {
    status: 'not_ready',
    reason: `This plan will not prepare you for the distance. That takes a run of ${neededMin} minutes, and a gradual build-up reaches only ${longestMin} by race day.`,
  };
}

function keepingUpFinding(plan: Plan, today: LocalDate): Finding {
  const monthAgo = addDays(today, -KEEPING_UP_DAYS);
  const young = firstDayOf(plan) > monthAgo;
  const from = young ? firstDayOf(plan) : monthAgo;
  const due = between(plan.sessions, from, today).filter(
    session => isCardio(session) && !isOpen(session),
  );
  if (due.length < 3) {
    return {
      status: 'on_track',
      reason: 'After three sessions you will see here how you are keeping up.',
    };
  }
  const dueMin = cardioMinutes(due);
  const doneMin = minutesDone(plan, from, today);
  return {
    status: doneMin < dueMin * KEEPING_UP_SHARE ? 'behind' : 'on_track',
    reason: `You have done ${doneMin} minutes ${young ? 'so far' : 'in the last four weeks'}, with ${dueMin} planned.`,
  };
}

function recoveryFinding(plan: Plan, today: LocalDate): Finding | undefined {
  const {injury, goal} = plan;
  const daysToRace = goal.targetDate ? daysBetween(today, goal.targetDate) : -1;
  const isRaceAhead = daysToRace >= 0 && goal.status === 'active';
  if (injury) {
    const paused = `An injury has paused your training since ${formatDate(injury.since, 'long')}.`;
    return isRaceAhead && daysToRace <= 7
      ? {
          status: 'not_ready',
          reason: `${paused} Do not race on it: see a professional first, or choose a later race.`,
        }
      : {status: 'behind', reason: paused};
  }
  if (isRaceAhead && racesWhileEasingBack(plan)) {
    return {
      status: 'behind',
      reason:
        'Your race comes within two weeks of a break. Run it gently, and stop if anything hurts.',
    };
  }
  return undefined;
}

/** From recorded runs once there are two weeks of them, else from the goal. */
function weeklyMetres(plan: Plan, {paces}: Fitness, today: LocalDate): number {
  const runs = trainingBetween(plan, addDays(today, 1 - RECENT_DAYS), today);
  const days = daysBetween(runs[0]?.date ?? today, today) + 1;
  return days >= 14
    ? (sum(runs.map(run => run.distanceM ?? 0)) * 7) / days
    : plan.goal.baselineWeeklyMin * 60 * paces.easy.slowMps;
}

/** How the goal stands, and why. */
export function outlookOf(plan: Plan, today: LocalDate): Outlook {
  const all = [
    enduranceFinding(plan),
    recoveryFinding(plan, today),
    keepingUpFinding(plan, today),
  ].filter(finding => finding !== undefined);
  const findings = GRAVEST_FIRST.flatMap(status =>
    all.filter(finding => finding.status === status),
  );
  const fitness = fitnessOf(plan, today);
  const {raceDistanceM} = plan.goal;
  return {
    status: findings[0]?.status ?? 'on_track',
    reasons: findings.map(finding => finding.reason),
    forecast:
      fitness && raceDistanceM
        ? forecastOf(fitness, raceDistanceM, weeklyMetres(plan, fitness, today))
        : null,
  };
}

/** "28:10–29:40", or "3:52–4:24 h": no finer than a forecast deserves. */
export function formatForecast({fastS, slowS}: Forecast): string {
  const inHours = fastS >= 3600;
  const stepS = inHours ? 60 : 10;
  const [fast, slow] = [fastS, slowS].map(seconds => {
    const time = formatStopwatch(Math.round(seconds / stepS) * stepS);
    return inHours ? time.slice(0, -3) : time;
  });
  return `${fast}–${slow}${inHours ? ' h' : ''}`;
}
