import type {Endpoint, RequestOf} from '@stridekin/core/api/endpoint';
import {
  editPlan,
  saveCheckIn,
  saveRace,
  setGoal,
} from '@stridekin/core/api/plan';
import {isoAt} from '@stridekin/core/clock';
import type {PlanChange} from '@stridekin/core/plan/changes';
import type {PlanEdit} from '@stridekin/core/plan/edits';
import type {Goal, Occasion, RaceResult} from '@stridekin/core/plan/types';
import type {CheckInAnswers} from '@stridekin/core/readiness/score';
import {localDateAt} from '@stridekin/core/timeZone';
import {useMemo} from 'react';
import {useSession} from '../contexts/SessionContext';
import {newId} from '../tasks/newId';
import type {Session} from '../tasks/Session';

type Edit = PlanEdit | {type: 'clear_injury'};

const LABELS: Record<PlanChange['type'], string> = {
  goal: 'Your goal',
  check_in: 'Check-in',
  race: 'Race time',
  skip: 'Skipping a session',
  ease: 'Easing a session',
  restore: 'Restoring a session',
  swap: 'Swapping two days',
  clear_injury: 'Clearing your injury',
};

function planWrites({outbox, device: {clock, info}}: Session) {
  function stamp() {
    const now = clock.now();
    const timeZone = info.timeZone();
    const occasion = {date: localDateAt(now, timeZone), at: isoAt(now)};
    return {id: newId(), madeAt: occasion.at, timeZone, occasion};
  }

  function queue<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    change: PlanChange,
    occasion: Occasion,
  ) {
    return outbox.add(endpoint, request, {
      entity: 'plan',
      label: LABELS[change.type],
      planChange: {change, occasion},
    });
  }

  return {
    setGoal(wanted: Goal) {
      const {id, madeAt, timeZone, occasion} = stamp();
      const goal = {...wanted, id};
      const body = {...goal, timeZone, madeAt};
      return queue(setGoal, {body}, {type: 'goal', goal}, occasion);
    },

    checkIn(ratings: Omit<CheckInAnswers, 'id' | 'date'>) {
      const {id, madeAt, occasion} = stamp();
      const answers = {...ratings, id, date: occasion.date};
      const body = {...answers, madeAt};
      return queue(saveCheckIn, {body}, {type: 'check_in', answers}, occasion);
    },

    edit(edit: Edit) {
      const {id, madeAt, occasion} = stamp();
      return queue(editPlan, {body: {...edit, id, madeAt}}, edit, occasion);
    },

    saveRace(result: Omit<RaceResult, 'id'>) {
      const {id, madeAt, occasion} = stamp();
      const race = {...result, id};
      const body = {...race, madeAt};
      return queue(saveRace, {body}, {type: 'race', race}, occasion);
    },
  };
}

/** Each resolves once the change is safe on the device, and shows at once. */
export function usePlanWrites() {
  const session = useSession();
  return useMemo(() => planWrites(session), [session]);
}
