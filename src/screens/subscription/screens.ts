import type {Tier} from '@stridekin/core/tiers';
import type {Screens} from '../../navigation/routes';
import {SubscriptionScreen} from './SubscriptionScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    /** `needed` is the tier that opens what the athlete was looking at. */
    Subscription: {needed?: Tier} | undefined;
  }
}

export const subscriptionScreens: Screens = {
  Subscription: {component: SubscriptionScreen, link: 'subscription'},
};
