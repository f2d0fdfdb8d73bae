import {MONDAY} from '../plan/athletes';

export const trainingOf = (plan, fields = {}) => ({
  today: MONDAY,
  tier: 'pro',
  units: 'km',
  plan,
  workouts: plan?.workouts ?? [],
  checkIns: [],
  ...fields,
});
