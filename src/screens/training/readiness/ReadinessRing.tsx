import type {ReadinessLevel} from '@stridekin/core/readiness/score';
import type {PropsWithChildren} from 'react';
import {Ring} from '../../../components/Ring';
import type {ColorName} from '../../../theme';

export const LEVEL_COLORS: Record<
  ReadinessLevel,
  {ring: ColorName; ink: ColorName}
> = {
  push: {ring: 'brightGreen', ink: 'green'},
  steady: {ring: 'orange', ink: 'rust'},
  ease: {ring: 'red', ink: 'darkRed'},
  injured: {ring: 'red', ink: 'darkRed'},
};

interface ReadinessRingProps extends PropsWithChildren {
  /** Without one, the ring is empty. */
  readiness?: {score: number; level: ReadinessLevel};
  size: number;
}

export function ReadinessRing({readiness, size, children}: ReadinessRingProps) {
  return (
    <Ring
      size={size}
      thickness={Math.max(8, size / 16)}
      share={(readiness?.score ?? 0) / 100}
      color={readiness ? LEVEL_COLORS[readiness.level].ring : 'track'}>
      {children}
    </Ring>
  );
}
