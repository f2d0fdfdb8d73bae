import {addDays} from '@stridekin/core/calendar';
import {briefOf} from '@stridekin/core/coach/brief';
import {
  checkSuggestion,
  dayName,
  describeProposal,
  standingOf,
} from '@stridekin/core/coach/proposals';
import {applyEdit, editWarnings} from '@stridekin/core/plan/edits';
import {buildPlan} from '@stridekin/core/plan/schedule/buildPlan';
import fc from 'fast-check';
import {anyStart, checkIn, day, MONDAY, planFor} from '../plan/athletes';
import {trainingOf} from './training';

const INTERVALS = 'Intervals on Thu 4 Mar';

test('every move that the brief offers is allowed, and leaves time to recover', () => {
  fc.assert(
    fc.property(anyStart(40), fc.nat(27), ({goal, today: start}, days) => {
      const today = addDays(start, days);
      const plan = buildPlan(goal, start);
      const {sessions} = briefOf(trainingOf(plan, {today})).plan;
      for (const {name, goodDays} of sessions) {
        for (const toDay of goodDays.map(dayName)) {
          const swap = checkSuggestion(
            {action: 'swap', session: name, toDay},
            plan,
            today,
          );
          expect(editWarnings(plan, swap, today).join()).not.toMatch(
            /recover|race day/,
          );
        }
      }
    }),
    {seed: 4, numRuns: 80},
  );
});

test.each([
  ['skip', 'Skip Thursday’s intervals'],
  ['ease', 'Ease Thursday’s intervals'],
  ['swap', 'Swap Thu and Fri'],
])('a proposed %s is open until it is applied', (action, label) => {
  const plan = planFor();
  const proposal = checkSuggestion(
    {action, session: INTERVALS, toDay: 'Fri 5 Mar'},
    plan,
    MONDAY,
  );
  expect(describeProposal(proposal)).toBe(label);
  expect(standingOf(proposal, plan, MONDAY)).toBe('open');
  expect(standingOf(proposal, applyEdit(plan, proposal, MONDAY), MONDAY)).toBe(
    'applied',
  );
});

test('a proposal expires when its session passes, moves or becomes another', () => {
  const plan = planFor();
  const skip = checkSuggestion(
    {action: 'skip', session: INTERVALS},
    plan,
    MONDAY,
  );
  const moved = applyEdit(
    plan,
    {...skip, type: 'swap', toDate: day(4)},
    MONDAY,
  );
  const eased = checkIn(plan, MONDAY, {sleep: 1, soreness: 5});

  expect(standingOf(skip, plan, day(4))).toBe('outdated');
  expect(standingOf(skip, moved, MONDAY)).toBe('outdated');
  expect(standingOf(skip, eased, MONDAY)).toBe('outdated');
});

test('with low readiness, no session is offered an earlier day', () => {
  const offered = plan => briefOf(trainingOf(plan)).plan.sessions[0].goodDays;
  expect(offered(planFor())).toContain(MONDAY);
  const tired = checkIn(planFor(), MONDAY, {sleep: 1, soreness: 5});
  expect(offered(tired)).toEqual([day(2), day(4)]);
});
