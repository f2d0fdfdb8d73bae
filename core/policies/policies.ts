import {LIMITS} from './limits';
import type {Policy} from './Policy';
import {PRIVACY} from './privacy';
import {TERMS} from './terms';

export const POLICY_NAMES = ['privacy', 'limits', 'terms'] as const;
export type PolicyName = (typeof POLICY_NAMES)[number];

export const POLICIES: Record<PolicyName, Policy> = {
  privacy: PRIVACY,
  limits: LIMITS,
  terms: TERMS,
};
