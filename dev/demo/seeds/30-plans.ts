import {randomUUID} from 'node:crypto';
import {saveCheckIn, saveRace, setGoal} from '@stridekin/core/api/plan';
import {isoAt} from '@stridekin/core/clock';
import {momentOfWallTime} from '@stridekin/core/timeZone';
import type {DemoWorld} from '../DemoAccount';
import {goalOfRoutine, planStartOf, racesOfRoutine} from '../diary';
import {ATHLETES, ROUTINES} from '../routines';

/** Ana is fresh, Ben's bad night eases his plan, and Cleo has yet to check in. */
const CHECK_INS = [
  {name: 'ana', sleep: 4, soreness: 2},
  {name: 'ben', sleep: 1, soreness: 4},
] as const;

/** Puts each runner and walker in the third week of a plan. */
export default async function seedPlans(world: DemoWorld) {
  const {today, timeZone} = world;
  const madeAt = isoAt(
    momentOfWallTime(`${planStartOf(today)}T05:00`, timeZone),
  );

  for (const name of ATHLETES) {
    const {call} = world[name];
    const goal = goalOfRoutine(ROUTINES[name], today);
    await call(setGoal, {body: {...goal, timeZone, madeAt}});
    const [race] = racesOfRoutine(ROUTINES[name], today);
    if (race) {
      await call(saveRace, {body: {...race, id: randomUUID()}});
    }
  }
  for (const {name, ...ratings} of CHECK_INS) {
    const body = {...ratings, id: randomUUID(), date: today, injured: false};
    await world[name].call(saveCheckIn, {body});
  }
}
