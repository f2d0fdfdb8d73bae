import type {Proposal} from '../api/coach';
import {addDays, datesFrom, type LocalDate} from '../calendar';
import {formatDate} from '../dateText';
import {recoveryConcerns} from '../plan/concerns';
import {
  applyEdit,
  canBeEased,
  editProblem,
  FARTHEST_SWAP_DAYS,
  wasEased,
  type PlanEdit,
} from '../plan/edits';
import {between, isCardio, isOpen} from '../plan/sessions';
import type {Plan, PlannedSession} from '../plan/types';
import {titleOf} from '../plan/wording';
import {readinessOn} from '../readiness/score';

/** The coach sees today and this many days after it. */
export const DAYS_AHEAD = 7;
const NEAREST_FIRST = [-1, 1, -2, 2, -3, 3];

/** A change as the coach words it, by the names in its brief. Not yet checked. */
export interface Suggestion {
  action: Proposal['type'];
  session: string;
  toDay?: string;
}

export const dayName = (date: LocalDate) => formatDate(date, 'medium');

/** Plain words, which do no harm if a model repeats them in its reply. */
export const sessionName = (session: PlannedSession) =>
  `${titleOf(session)} on ${dayName(session.date)}`;

export const sessionsAhead = (plan: Plan, today: LocalDate) =>
  between(plan.sessions, today, addDays(today, DAYS_AHEAD));

/** Free days nearby that would leave the session time to recover. */
export function goodDaysFor(
  session: PlannedSession,
  plan: Plan,
  today: LocalDate,
): LocalDate[] {
  const {id: sessionId, date} = session;
  const nearby: Plan = {
    ...plan,
    sessions: between(plan.sessions, addDays(date, -7), addDays(date, 7)),
  };
  // Nothing comes forward onto a tired athlete.
  const earliest = readinessOn(plan, today)?.level === 'ease' ? date : today;
  return NEAREST_FIRST.map(offset => addDays(date, offset)).filter(toDate => {
    const swap: PlanEdit = {type: 'swap', sessionId, toDate};
    const isFree =
      toDate >= earliest && !between(nearby.sessions, toDate).some(isCardio);
    if (!isFree || editProblem(nearby, swap, today)) {
      return false;
    }
    const after = applyEdit(nearby, swap, today);
    return recoveryConcerns(after, [date, toDate]).length === 0;
  });
}

const isSameName = (name: string, given = '') =>
  name.toLowerCase() === given.trim().toLowerCase();

function toProposal(
  {action, toDay}: Suggestion,
  session: PlannedSession,
  today: LocalDate,
): Proposal | undefined {
  const {id: sessionId, date} = session;
  const subject = {sessionId, date, title: titleOf(session)};
  if (action !== 'swap') {
    return {...subject, type: action};
  }
  const toDate = datesFrom(today, DAYS_AHEAD + FARTHEST_SWAP_DAYS + 1).find(
    day => day !== date && isSameName(dayName(day), toDay),
  );
  return toDate ? {...subject, type: action, toDate} : undefined;
}

/** The edit that a suggestion means, if the plan's rules allow it. */
export function checkSuggestion(
  suggestion: Suggestion,
  plan: Plan,
  today: LocalDate,
): Proposal | undefined {
  const session = sessionsAhead(plan, today).find(each =>
    isSameName(sessionName(each), suggestion.session),
  );
  const proposal = session && toProposal(suggestion, session, today);
  return proposal && standingOf(proposal, plan, today) === 'open'
    ? proposal
    : undefined;
}

function isApplied(proposal: Proposal, session: PlannedSession) {
  if (proposal.type === 'swap') {
    return session.date === proposal.toDate;
  }
  return proposal.type === 'skip' ? !!session.waived : wasEased(session);
}

/** Read from the plan itself, so that it holds on every device and after an undo. */
export function standingOf(proposal: Proposal, plan: Plan, today: LocalDate) {
  const session = plan.sessions.find(({id}) => id === proposal.sessionId);
  if (session && isApplied(proposal, session)) {
    return 'applied';
  }
  const stillFits =
    session?.date === proposal.date &&
    titleOf(session) === proposal.title &&
    (proposal.type === 'ease' ? canBeEased(session) : isOpen(session)) &&
    !editProblem(plan, proposal, today);
  return stillFits ? 'open' : 'outdated';
}

/** "Swap Sat and Sun", or "Skip Thursday’s intervals". */
export function describeProposal(proposal: Proposal): string {
  if (proposal.type === 'swap') {
    const dates = [proposal.date, proposal.toDate].sort();
    return `Swap ${dates.map(date => formatDate(date, 'weekday')).join(' and ')}`;
  }
  const verb = proposal.type === 'skip' ? 'Skip' : 'Ease';
  const weekday = formatDate(proposal.date, 'weekdayLong');
  return `${verb} ${weekday}’s ${proposal.title.toLowerCase()}`;
}
