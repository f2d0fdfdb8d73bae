import type {PolicyName} from '@stridekin/core/policies/policies';
import type {Screens} from '../../../navigation/routes';
import {PolicyScreen} from './PolicyScreen';

declare module '../../../navigation/routes' {
  interface ScreenParams {
    Policy: {name: PolicyName};
  }
}

/** These need no account, so the sign-in screens have them too. */
export const policyScreens: Screens = {Policy: {component: PolicyScreen}};
