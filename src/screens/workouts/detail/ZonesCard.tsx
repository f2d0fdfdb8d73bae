import {zoneStarts} from '@stridekin/core/track/heartRateZones';
import {formatStopwatch} from '@stridekin/core/units';
import {zonesOf} from '@stridekin/core/workout/analysis';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Inline} from '../../../components/Inline';
import {useAthlete} from '../../../contexts/AthleteContext';
import {colors, radius, zoneColors} from '../../../theme';

const ZONE_NAMES = ['Very easy', 'Easy', 'Steady', 'Hard', 'All out'];

const MAXIMUM_SOURCES = {
  athlete: 'as set in Profile',
  age: 'going by your age',
  default: 'our default. Set yours in Profile',
};

export function ZonesCard({routed}: {routed: RoutedWorkout}) {
  const {seconds, maximum} = zonesOf(routed, useAthlete());
  if (!seconds) {
    return null;
  }
  const zones = zoneStarts(maximum.bpm).map((fromBpm, at) => ({
    name: `Z${at + 1} ${ZONE_NAMES[at]}`,
    fromBpm,
    durationS: seconds[at] ?? 0,
    fill: {backgroundColor: zoneColors[at]},
  }));
  return (
    <Card title="Heart-rate zones">
      <View style={styles.bar}>
        {zones.map(({name, durationS, fill}) => (
          <View key={name} style={[fill, {flexGrow: durationS}]} />
        ))}
      </View>
      {zones.map(({name, fromBpm, durationS, fill}) => (
        <Inline key={name} accessible>
          <View style={[styles.swatch, fill]} />
          <AppText variant="caption" color="text" fill>
            {name}
          </AppText>
          <AppText variant="caption">{fromBpm}+ bpm</AppText>
          <AppText variant="label" style={styles.time}>
            {formatStopwatch(durationS)}
          </AppText>
        </Inline>
      ))}
      <AppText variant="small">
        For a maximum of {maximum.bpm} bpm, {MAXIMUM_SOURCES[maximum.source]}.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 16,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.track,
  },
  swatch: {width: 12, height: 12, borderRadius: radius.round},
  time: {minWidth: 60, textAlign: 'right'},
});
