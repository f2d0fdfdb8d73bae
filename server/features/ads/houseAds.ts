import type {Ad} from '@stridekin/core/api/ads';
import {TIER_BENEFITS} from '@stridekin/core/tiers';

const {lite, pro} = TIER_BENEFITS;
const ours = {
  button: 'Compare tiers',
  sponsor: 'Stridekin',
  link: 'stridekin://subscription',
};

/** Shown for as long as the operator has set no ads. */
export const HOUSE_ADS: Ad[] = [
  {
    ...ours,
    title: 'More from your training',
    text: `${lite.name} adds guided yoga, printable plans and ${lite.coachMessagesPerMonth} coach messages a month, with no ads.`,
  },
  {
    ...ours,
    title: 'See how far you have come',
    text: `${pro.name} opens your whole history, with a weekly review and ${pro.coachMessagesPerMonth} coach messages a month.`,
  },
];
