import {BILLING_GOES_ON} from '../account/deletion';
import {LIMITS} from './limits';
import type {Policy} from './Policy';

export const TERMS: Policy = {
  title: 'Terms of use',
  summary: 'By using Stridekin you agree to these terms.',
  sections: [
    {
      heading: 'Your account',
      points: [
        'An account is for one person, who is old enough to agree to these terms or has a parent’s or guardian’s consent.',
        'Whoever can read your email can sign in as you, so keep your mailbox safe.',
        'You can export your data and delete your account at any time.',
      ],
    },
    {
      heading: 'Training and safety',
      points: [
        `You exercise at your own risk. The page “${LIMITS.title}” is part of these terms.`,
        'Invite only people who know you to your circle, and do not send false alerts.',
      ],
    },
    {
      heading: 'What you post',
      points: [
        'Your workouts, photos and words stay yours. You let us store them and show them to the people you share them with.',
        'Post only what you have the right to share. Harassment, hate, threats, sexual content, spam and anything unlawful are not tolerated.',
        'You can report a story or a person, and block anyone. We may remove what breaks these rules.',
      ],
    },
    {
      heading: 'Subscriptions',
      points: [
        'Lite and Pro are sold by the App Store and Google Play, at the price shown before you confirm. The store handles refunds.',
        'A subscription renews each month unless you cancel it in the store at least 24 hours before the month ends.',
        'When it ends you return to Free. Older history is locked, never deleted, and is still in your export.',
        BILLING_GOES_ON,
      ],
    },
    {
      heading: 'Our promise and its limits',
      points: [
        'We work to keep Stridekin running and accurate, but cannot promise that it always is.',
        'As far as the law allows, we are not liable for loss that comes from relying on it. Your rights as a consumer are not affected.',
      ],
    },
  ],
};
