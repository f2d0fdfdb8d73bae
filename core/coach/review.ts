import type {WeeklyReview} from '../api/coach';
import {addDays, datesFrom, type LocalDate} from '../calendar';
import {formatDate} from '../dateText';
import {sum} from '../numbers';
import {minutesDone} from '../plan/progress';
import {between, cardioMinutes, isCardio} from '../plan/sessions';
import type {Phase} from '../plan/types';
import {weekOn} from '../plan/weeks';
import {plural} from '../text';
import {formatDistance, formatMinutes} from '../units';
import {ACTIVITY_NAMES, coversDistance} from '../workout/activity';
import {
  totalsBetween,
  totalsOfWeek,
  weekStartOf,
  type Training,
} from './training';

const STEEP_RISE_PERCENT = 30;
const NOTABLE_PERCENT = 5;
const HIGH_AVERAGE_EFFORT = 6.5;
const LOW_AVERAGE_SCORE = 55;

const PHASE_FOCUS: Record<Phase, string> = {
  lead_in: 'Settle into your training days, and keep every session easy.',
  build: 'Keep the easy days easy, so that you can absorb this week’s work.',
  cut: 'This is a recovery week. Do less on purpose, and sleep more.',
  taper: 'You are tapering. Trust the work behind you and add nothing.',
  race: 'It is race week. Rest well, and try nothing new.',
  return: 'You are easing back. Finish each session wanting a little more.',
};

interface Week extends Training {
  first: LocalDate;
  last: LocalDate;
}

/** `advice` is given when the finding calls for a change. */
type Finding = {text: string; advice?: string | false} | undefined;

const mean = (values: number[]) => sum(values) / values.length;

function recovery({checkIns, first, last}: Week): Finding {
  const scores = between(checkIns, first, last).map(({score}) => score);
  if (scores.length === 0) {
    return undefined;
  }
  return {
    text: `Your readiness averaged ${Math.round(mean(scores))} over ${plural(scores.length, 'check-in')}.`,
    advice:
      mean(scores) < LOW_AVERAGE_SCORE &&
      'Recovery comes first: go to bed earlier, and ease a session if you wake up tired.',
  };
}

function keepingUp({plan, first, last}: Week): Finding {
  const due = between(plan?.sessions ?? [], first, last).filter(isCardio);
  if (!plan || due.length === 0) {
    return undefined;
  }
  const done = due.filter(({status}) => status === 'done').length;
  return {
    text: `You did ${done} of ${plural(due.length, 'planned session')}. ${minutesDone(plan, first, last)} minutes counted towards your goal, with ${cardioMinutes(due)} planned.`,
    advice:
      done <= due.length / 2 &&
      'Let the missed sessions go, and fix a time for each of this week’s.',
  };
}

function volume(week: Week): Finding {
  const beforeS = totalsOfWeek(week, addDays(week.first, -7)).movingS;
  const {movingS} = totalsOfWeek(week, week.first);
  if (beforeS === 0 || movingS === 0) {
    return undefined;
  }
  const percent = Math.round((movingS / beforeS - 1) * 100);
  if (Math.abs(percent) < NOTABLE_PERCENT) {
    return {text: 'You trained for about as long as the week before.'};
  }
  const weekBefore = week.plan && weekOn(week.plan, addDays(week.first, -1));
  return {
    text: `You trained ${Math.abs(percent)}% ${percent > 0 ? 'more' : 'less'} than the week before.`,
    advice:
      percent > STEEP_RISE_PERCENT &&
      weekBefore?.phase !== 'cut' &&
      'That was a steep rise. Add nothing extra this week, so that your legs can catch up.',
  };
}

function effort({workouts, first, last}: Week): Finding {
  const ratings = between(workouts, first, last).flatMap(
    workout => workout.effort ?? [],
  );
  if (ratings.length < 2) {
    return undefined;
  }
  return {
    text: `You rated your effort ${mean(ratings).toFixed(1)} out of 10 on average.`,
    advice:
      mean(ratings) >= HIGH_AVERAGE_EFFORT &&
      'Much of last week felt hard. Slow your easy days until you can chat.',
  };
}

function longestOuting({workouts, units, first, last}: Week): Finding {
  const [longest] = between(workouts, first, last)
    .filter(({type}) => coversDistance(type))
    .sort((a, b) => b.movingS - a.movingS);
  if (!longest) {
    return undefined;
  }
  const weekday = formatDate(longest.date, 'weekdayLong');
  const activity = ACTIVITY_NAMES[longest.type].toLowerCase();
  const time = formatMinutes(longest.movingS / 60);
  const size = longest.distanceM
    ? `${formatDistance(longest.distanceM, units, 1)} in ${time}`
    : time;
  return {text: `Your longest was ${weekday}’s ${activity}: ${size}.`};
}

function usualFocus({plan, today}: Training): string {
  const phase = plan && weekOn(plan, today)?.phase;
  return phase
    ? PHASE_FOCUS[phase]
    : 'Choose three days to move this week, or set a goal to get a plan.';
}

/** The seven days before the present week, and the one thing to do about them. */
export function reviewLastWeek(training: Training): WeeklyReview {
  const first = addDays(weekStartOf(training), -7);
  const last = addDays(first, 6);
  const findings = [recovery, keepingUp, volume, effort, longestOuting].flatMap(
    find => find({...training, first, last}) ?? [],
  );
  const advice = training.plan?.injury
    ? 'Let your injury settle. The plan waits until you clear it.'
    : findings.find(finding => finding.advice)?.advice;
  return {
    first,
    last,
    totals: totalsOfWeek(training, first),
    days: datesFrom(first, 7).map(date => ({
      date,
      ...totalsBetween(training, date, date),
    })),
    findings: findings.map(finding => finding.text),
    focus: advice || usualFocus(training),
  };
}
