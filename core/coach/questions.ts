import {addDays, type LocalDate} from '../calendar';
import {formatDate} from '../dateText';
import {isRaceType} from '../plan/goals';
import {between, isCardio, isOpen} from '../plan/sessions';
import type {Plan} from '../plan/types';
import {sessionsAhead} from './proposals';

const WITHOUT_GOAL = [
  'How was my last week?',
  'How many minutes a week should I aim for?',
  'What should I eat before I head out?',
];

/** Questions worth a tap, given how the plan stands. */
export function suggestedQuestions(plan: Plan | null, today: LocalDate) {
  if (!plan) {
    return WITHOUT_GOAL;
  }
  const wasChanged = sessionsAhead(plan, today).some(each => each.changes);
  const next = between(plan.sessions, addDays(today, 1), addDays(today, 6))
    .filter(isCardio)
    .find(isOpen);
  return [
    'Am I on track?',
    wasChanged && 'Why was my plan changed?',
    'What should I do today?',
    next && `I can’t ${next.type} on ${formatDate(next.date, 'weekdayLong')}`,
    isRaceType(plan.goal.type) && 'What are my paces?',
  ].flatMap(question => question || []);
}
