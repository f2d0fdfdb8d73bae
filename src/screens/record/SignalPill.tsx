import type {SignalQuality} from '@stridekin/core/track/signal';
import {Pill} from '../../components/Pill';
import {SIGNAL_WORDS} from './readings';

export function SignalPill({signal}: {signal: SignalQuality}) {
  const isUsable = signal === 'good' || signal === 'fair';
  return (
    <Pill
      icon="satellite-dish"
      label={SIGNAL_WORDS[signal]}
      color={isUsable ? 'paleGreen' : 'paleAmber'}
    />
  );
}
