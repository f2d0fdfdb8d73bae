import assert from 'node:assert/strict';
import {addDays, WEEKDAYS} from '@stridekin/core/calendar';
import {outlookOf} from '@stridekin/core/fitness/outlook';
import {planOn} from '@stridekin/core/plan/adapt/advance';
import {between, isCardio, isOpen} from '@stridekin/core/plan/sessions';
import {stepsOf} from '@stridekin/core/plan/steps';
import {planSchema} from '@stridekin/core/plan/types';
import fc from 'fast-check';
import {
  anyStart,
  change,
  checkIn,
  goalOf,
  nextId,
  withWorkouts,
  workoutFor,
} from './athletes';

const anyMove = fc.record({
  type: fc.constantFrom(
    'swap',
    'skip',
    'ease',
    'restore',
    'days',
    'goal',
    'tired',
    'hurt',
    'clear_injury',
    'train',
  ),
  daysLater: fc.constantFrom(0, 0, 1, 2, 3, 9),
  pick: fc.nat(5),
  daysAvailable: fc.subarray([...WEEKDAYS], {minLength: 1}),
});

function make(plan, today, {type, pick, daysAvailable}) {
  const setGoal = goal => change(plan, today, {type: 'goal', goal});
  switch (type) {
    case 'days':
      return setGoal({...plan.goal, id: nextId(), daysAvailable});
    case 'goal':
      return setGoal(
        goalOf({daysAvailable, targetDate: addDays(today, 40 + pick)}),
      );
    case 'tired':
    case 'hurt':
      return checkIn(plan, today, {
        sleep: 1,
        soreness: 5,
        injured: type === 'hurt',
      });
    case 'train': {
      const due = between(plan.sessions, today).filter(isOpen);
      return planOn(withWorkouts(plan, ...due.map(workoutFor)), today);
    }
    default: {
      const coming = plan.sessions.filter(({date}) => date >= today);
      const edit = {
        type,
        sessionId: coming[pick]?.id ?? '',
        toDate: addDays(today, pick),
      };
      return change(plan, today, edit);
    }
  }
}

const historyOf = ({sessions}, today) =>
  sessions
    .filter(({date, status}) => date < today || status === 'done')
    .map(
      ({date, kind, targetMin, status}) =>
        `${date} ${kind} ${targetMin} ${status}`,
    );

const areUnique = values => new Set(values).size === values.length;

it('no mix of edits and new goals rewrites history or leaves a broken plan', () => {
  fc.assert(
    fc.property(
      anyStart(90),
      fc.array(anyMove, {minLength: 20, maxLength: 30}),
      (start, moves) => {
        let {today} = start;
        let plan = change(null, today, {type: 'goal', goal: start.goal});
        for (const move of moves) {
          today = addDays(today, move.daysLater);
          const before = planOn(plan, today);
          plan = make(before, today, move);

          const {sessions} = planSchema.parse(plan);
          const history = historyOf(plan, today);
          const soon = between(sessions, today, addDays(today, 13));
          assert(
            historyOf(before, today).every(entry => history.includes(entry)),
            'history changed',
          );
          assert(areUnique(sessions.map(({id}) => id)), 'an id repeats');
          assert(
            areUnique(sessions.filter(isCardio).map(({date}) => date)),
            'two runs in a day',
          );
          assert(
            soon.flatMap(stepsOf).every(step => step.seconds > 0),
            'an empty step',
          );
          assert(
            !outlookOf(plan, today)
              .reasons.join()
              .match(/NaN|Infinity|undefined/),
          );
        }
      },
    ),
    {seed: 20270303, numRuns: 150},
  );
});
