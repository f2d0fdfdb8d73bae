import {listAds} from '@stridekin/core/api/ads';
import {daysBetween} from '@stridekin/core/calendar';
import {TIER_BENEFITS} from '@stridekin/core/tiers';
import {useServerQuery} from '../api/useServerQuery';
import {useAthlete} from '../contexts/AthleteContext';
import {useDevice} from '../contexts/DeviceContext';
import {useToday} from '../hooks/useTime';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {Inline} from './Inline';
import {Pill} from './Pill';

interface AdCardProps {
  /** Cards with different slots show different ads on the same day. */
  slot?: number;
}

/** Draws nothing on a paid tier. Never place it on Record or near SOS. */
export function AdCard({slot = 0}: AdCardProps) {
  const {links} = useDevice();
  const {adFree} = TIER_BENEFITS[useAthlete().tier];
  const ads = useServerQuery(listAds, {}, {enabled: !adFree}).data?.items ?? [];
  const turn = daysBetween('1970-01-01', useToday()) + slot;
  const ad = ads[turn % ads.length];
  if (adFree || !ad) {
    return null;
  }
  return (
    <Card role="group" aria-label="Advertisement">
      <Inline>
        <Pill label="Ad" color="track" />
        <AppText variant="caption" fill>
          {ad.sponsor}
        </AppText>
      </Inline>
      <AppText variant="strong">{ad.title}</AppText>
      <AppText variant="caption">{ad.text}</AppText>
      <Button
        kind="outline"
        label={ad.button}
        icon={ad.link.startsWith('https:') ? 'external-link-alt' : undefined}
        onPress={() => links.openExternal(ad.link)}
      />
    </Card>
  );
}
