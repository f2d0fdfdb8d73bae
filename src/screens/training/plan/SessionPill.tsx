import type {PlannedSession} from '@stridekin/core/plan/types';
import {Pill} from '../../../components/Pill';

const PILLS = {
  done: {label: 'Done', color: 'paleGreen'},
  adapted: {label: 'Adapted', color: 'paleAmber'},
  skipped: {label: 'Skipped', color: 'track'},
  easy: {label: 'Easy', color: 'paleBlue'},
  moderate: {label: 'Moderate', color: 'paleBlue'},
  hard: {label: 'Hard', color: 'paleAmber'},
} as const;

/** What became of a session, or while it is as planned, how hard it is. */
export function SessionPill({session}: {session: PlannedSession}) {
  const {status, intensity} = session;
  return <Pill {...PILLS[status === 'planned' ? intensity : status]} />;
}
