import type {TierBenefits} from '../tiers';

interface ComparisonRow {
  label: string;
  /** An amount in words, or whether the tier has it at all. */
  valueIn(benefits: TierBenefits): string | boolean;
}

function historyIn({historyDays}: TierBenefits): string {
  if (historyDays === null) {
    return 'All';
  }
  return historyDays === 365 ? '1 year' : `${historyDays} days`;
}

export const COMPARISON: readonly ComparisonRow[] = [
  {label: 'Tracking and plans', valueIn: () => true},
  {label: 'Circle, SOS and social', valueIn: () => true},
  {label: 'History', valueIn: historyIn},
  {
    label: 'Coach messages a month',
    valueIn: tier => String(tier.coachMessagesPerMonth),
  },
  {
    label: 'Weeks the coach sees',
    valueIn: tier => String(tier.coachLookBackDays / 7),
  },
  {label: 'Yoga library', valueIn: tier => tier.yoga},
  {label: 'PDF export', valueIn: tier => tier.pdf},
  {label: 'No ads', valueIn: tier => tier.adFree},
  {label: 'Weekly review', valueIn: tier => tier.weeklyReview},
];
