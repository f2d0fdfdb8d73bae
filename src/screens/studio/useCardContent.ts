import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {cardContentOf} from '@stridekin/core/workout/shareCard';
import {useMemo} from 'react';
import {useAthlete} from '../../contexts/AthleteContext';
import type {Design} from './design';

export function useCardContent(routed: RoutedWorkout, {hidesEnds}: Design) {
  const athlete = useAthlete();
  return useMemo(
    () => cardContentOf(routed, athlete, hidesEnds),
    [athlete, hidesEnds, routed],
  );
}
