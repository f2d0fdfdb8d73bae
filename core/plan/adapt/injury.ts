import {addDays, type LocalDate} from '../../calendar';
import {CHECK_IN_REACH_DAYS} from '../limits';
import {changed, lastChangeOf, REST, withLastChangeUndone} from '../sessions';
import type {Occasion, Plan} from '../types';
import {lastTrainingBefore, resumed} from './comeback';
import {adapted} from './rebuild';

/** Rests all but mobility, from the injury to three days after `today`. */
export function withInjuryRest(plan: Plan, today: LocalDate): Plan {
  if (!plan.injury) {
    return plan;
  }
  const {since} = plan.injury;
  const until = addDays(today, CHECK_IN_REACH_DAYS);
  const sessions = plan.sessions.map(session => {
    const {date, kind, status} = session;
    const loadsLegs = kind !== 'rest' && kind !== 'mobility';
    return loadsLegs && status !== 'done' && date >= since && date <= until
      ? changed(session, REST, 'injury', since)
      : session;
  });
  return {...plan, sessions};
}

/** Gives back the sessions that an injury had rested, from a date on. */
export function withoutInjury(plan: Plan, from: LocalDate): Plan {
  const sessions = plan.sessions.map(session =>
    session.date >= from && lastChangeOf(session)?.cause === 'injury'
      ? withLastChangeUndone(session)
      : session,
  );
  return {...plan, sessions, injury: null};
}

export function clearInjury(plan: Plan, occasion: Occasion): Plan {
  const {injury} = plan;
  if (!injury || injury.since > occasion.date) {
    return plan;
  }
  const cleared = withoutInjury(plan, occasion.date);
  // Taken back on the same day, it was a slip of the thumb or a false alarm.
  return injury.since === occasion.date
    ? adapted(cleared, 'Your sessions are back as planned.', occasion.at)
    : resumed(
        cleared,
        lastTrainingBefore(plan, addDays(injury.since, 1)),
        occasion,
      );
}
