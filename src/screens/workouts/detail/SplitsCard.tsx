import type {Split} from '@stridekin/core/track/splits';
import {
  distanceFigure,
  METRES_PER_UNIT,
  toUnits,
  type Units,
} from '@stridekin/core/units';
import type {Activity} from '@stridekin/core/workout/activity';
import {speedOf, tempoOf} from '@stridekin/core/workout/figures';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {useAthlete} from '../../../contexts/AthleteContext';
import {colors, radius, space} from '../../../theme';

const SHOWN_AT_FIRST = 14;

const speedOfSplit = ({distanceM, durationS}: Split) =>
  speedOf({distanceM, movingS: durationS}) ?? 0;

/** None stands out when all are within a second of each other. */
function fastestOf(splits: Split[], units: Units): Split | undefined {
  const paces = splits.map(
    split => METRES_PER_UNIT[units] / speedOfSplit(split),
  );
  const best = Math.min(...paces);
  return Math.max(...paces) - best >= 1
    ? splits[paces.indexOf(best)]
    : undefined;
}

export function SplitsCard({type, splits}: {type: Activity; splits: Split[]}) {
  const {units} = useAthlete();
  const [showsAll, setShowsAll] = useState(false);
  const tempo = tempoOf(type, units);
  const topSpeed = Math.max(...splits.map(speedOfSplit));
  const isWhole = (split: Split) => toUnits(split.distanceM, units) >= 0.995;
  const fastest = fastestOf(splits.filter(isWhole), units);
  const hasHeartRate = splits.some(split => split.avgHr !== null);
  const shown = showsAll ? splits : splits.slice(0, SHOWN_AT_FIRST);

  function drawSplit(split: Split) {
    const speed = speedOfSplit(split);
    const isFastest = split === fastest;
    return (
      <Inline key={split.index} role="listitem" accessible>
        <AppText variant="caption" style={styles.name}>
          {isWhole(split)
            ? split.index
            : distanceFigure(split.distanceM, units)}
        </AppText>
        <View style={styles.lane}>
          <View
            style={[
              styles.bar,
              isFastest && styles.fastest,
              {width: `${(100 * speed) / (topSpeed || 1)}%`},
            ]}>
            {isFastest && <Icon name="bolt" size={10} color="text" />}
          </View>
        </View>
        <AppText variant="label" style={styles.figure}>
          {tempo.figure(speed)}
        </AppText>
        {hasHeartRate && (
          <AppText variant="caption" style={styles.heartRate}>
            {split.avgHr ?? '–'}
          </AppText>
        )}
      </Inline>
    );
  }

  const columnNames = (
    <>
      <AppText variant="caption">{tempo.unit}</AppText>
      {hasHeartRate && (
        <AppText variant="caption" style={styles.heartRate}>
          bpm
        </AppText>
      )}
    </>
  );
  return (
    <Card title="Splits" aside={columnNames}>
      <View role="list" aria-label="Splits" style={styles.list}>
        {shown.map(drawSplit)}
      </View>
      {shown.length < splits.length && (
        <Button
          kind="quiet"
          label={`Show all ${splits.length} splits`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.s},
  name: {minWidth: 38},
  lane: {flex: 1},
  bar: {
    height: 15,
    paddingRight: space.s,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.sky,
  },
  fastest: {backgroundColor: colors.amber},
  figure: {minWidth: 46, textAlign: 'right'},
  heartRate: {minWidth: 36, textAlign: 'right'},
});
