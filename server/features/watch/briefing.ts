import type {User} from '@stridekin/core/api/account';
import type {Briefing} from '@stridekin/core/api/watch';
import {fitnessOf} from '@stridekin/core/fitness/paces';
import {between, isCardio, isOpen} from '@stridekin/core/plan/sessions';
import {localDateAt} from '@stridekin/core/timeZone';
import type {Database} from '../../db/database';
import {findPlan} from '../plans/plans';

export async function briefingFor(
  db: Database,
  wearer: User,
  now: number,
): Promise<Briefing> {
  const plan = await findPlan(db, wearer, now);
  const today = localDateAt(now, wearer.timeZone);
  const session = between(plan?.sessions ?? [], today)
    .filter(isCardio)
    .find(isOpen);
  if (!plan || !session) {
    return {wearer, session: null, paces: null};
  }
  return {wearer, session, paces: fitnessOf(plan, today)?.paces ?? null};
}
