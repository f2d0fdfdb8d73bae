import type {EventSummary} from '@stridekin/core/api/events';
import {Pill} from '../../components/Pill';

const LOOKS = {
  upcoming: {label: 'Soon', color: 'paleAmber'},
  live: {label: 'Live', color: 'paleGreen'},
  ended: {label: 'Ended', color: 'track'},
} as const;

export function EventStatusPill({status}: Pick<EventSummary, 'status'>) {
  return <Pill {...LOOKS[status]} />;
}
