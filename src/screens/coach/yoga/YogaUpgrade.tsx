import {lowestTierWith} from '@stridekin/core/tiers';
import {UpgradePrompt} from '../../subscription/UpgradePrompt';

export function YogaUpgrade() {
  return (
    <UpgradePrompt
      title="Yoga library"
      message="Guided routines for runners and walkers, with a drawing, a timer and a spoken cue for every pose."
      tier={lowestTierWith('yoga')}
    />
  );
}
