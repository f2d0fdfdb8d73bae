import {addDays, type LocalDate} from './calendar';

export const TIERS = ['free', 'lite', 'pro'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

export interface TierBenefits {
  name: string;
  /** How many days back a workout still opens; null is without limit. */
  historyDays: number | null;
  coachMessagesPerMonth: number;
  /** How many days of training the coach is told about. */
  coachLookBackDays: number;
  weeklyReview: boolean;
  yoga: boolean;
  pdf: boolean;
  adFree: boolean;
}

export const TIER_BENEFITS: Record<Tier, TierBenefits> = {
  free: {
    name: 'Free',
    historyDays: 90,
    coachMessagesPerMonth: 10,
    coachLookBackDays: 14,
    weeklyReview: false,
    yoga: false,
    pdf: false,
    adFree: false,
  },
  lite: {
    name: 'Lite',
    historyDays: 365,
    coachMessagesPerMonth: 100,
    coachLookBackDays: 42,
    weeklyReview: false,
    yoga: true,
    pdf: true,
    adFree: true,
  },
  pro: {
    name: 'Pro',
    historyDays: null,
    coachMessagesPerMonth: 500,
    coachLookBackDays: 84,
    weeklyReview: true,
    yoga: true,
    pdf: true,
    adFree: true,
  },
};

export type PaidFeature = 'weeklyReview' | 'yoga' | 'pdf' | 'adFree';

export function lowestTierWith(feature: PaidFeature): Tier {
  return TIERS.find(tier => TIER_BENEFITS[tier][feature]) ?? 'pro';
}

/** The oldest date whose workouts open on this tier; null when all do. */
export function oldestOpenDate(tier: Tier, today: LocalDate): LocalDate | null {
  const {historyDays} = TIER_BENEFITS[tier];
  return historyDays === null ? null : addDays(today, -historyDays);
}

export function isDateLocked(date: LocalDate, tier: Tier, today: LocalDate) {
  const oldest = oldestOpenDate(tier, today);
  return oldest !== null && date < oldest;
}

export function lowestTierOpening(date: LocalDate, today: LocalDate): Tier {
  return TIERS.find(tier => !isDateLocked(date, tier, today)) ?? 'pro';
}
