import type {Position} from '@stridekin/core/api/circle';
import {
  ageOf,
  formatCoordinates,
  isStale,
  mapLink,
} from '@stridekin/core/circle/position';
import {formatAge} from '@stridekin/core/dateText';
import {formatHeight} from '@stridekin/core/units';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {MapCard} from '../../components/map/MapCard';
import {Pill} from '../../components/Pill';
import {useAthlete} from '../../contexts/AthleteContext';
import {useServerNow} from '../../contexts/CircleContext';
import {useDevice} from '../../contexts/DeviceContext';
import {cardSurface} from '../../theme';

const NO_BREAK = '\u00a0';

interface PositionMapProps {
  name: string;
  position: Position;
  isAlert?: boolean;
}

/** Someone's last position, never without its age. */
export function PositionMap({name, position, isAlert}: PositionMapProps) {
  const {links} = useDevice();
  const {units} = useAthlete();
  const now = useServerNow();
  const {lat, lon, accuracyM} = position;
  const stale = isStale(position, now);
  const usualKind = stale ? 'stalePosition' : 'position';
  const accuracy = accuracyM
    ? ` · ±${formatHeight(accuracyM, units).replace(' ', NO_BREAK)}`
    : '';

  return (
    <>
      <MapCard
        label={`Map of ${name}'s last position`}
        lines={[]}
        markers={[{lat, lon, kind: isAlert ? 'alert' : usualKind}]}
        style={styles.map}
      />
      <ListRow
        title={`Last seen ${formatAge(ageOf(position, now))}`}
        detail={formatCoordinates(position) + accuracy}
        trailing={stale && <Pill label="Stale" color="paleAmber" />}
        controls={
          <IconButton
            icon="external-link-alt"
            label="Open in a map"
            onPress={() => links.openExternal(mapLink(position))}
          />
        }
        style={cardSurface}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {flexGrow: 1, minHeight: 150},
});
