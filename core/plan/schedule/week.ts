import type {Goal, Prescription} from '../types';
import type {Load} from './load';
import type {WeekSize} from './split';

/** Days are counted from the first day of the plan's week, which is 0. */
export interface WeekBrief extends Load, WeekSize {
  goal: Goal;
  /** Every usable day, in the order in which sessions take them. */
  days: number[];
  hardDays: number[];
}

export interface Placed {
  day: number;
  prescription: Prescription;
}
