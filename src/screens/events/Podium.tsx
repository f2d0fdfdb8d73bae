import type {Standing} from '@stridekin/core/api/events';
import {formatDate} from '@stridekin/core/dateText';
import type {Scale} from '@stridekin/core/events/wording';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Inline} from '../../components/Inline';
import {colors, radius, shadow, space} from '../../theme';

export const PODIUM_PLACES = 3;

const MEDALS = [
  {width: 96, backgroundColor: colors.gold},
  {width: 80, backgroundColor: colors.silver},
  {width: 72, backgroundColor: colors.bronze},
];
const LEFT_TO_RIGHT = [1, 0, 2];

function Place({standing, scale}: {standing: Standing; scale: Scale}) {
  const {rank, displayName, bestValue, bestDate, total} = standing;
  const day = bestDate && formatDate(bestDate, 'short');
  const inAll = scale.inAll(total);
  return (
    <View
      accessible
      role="group"
      aria-label={`Place ${rank}: ${displayName}, ${scale.format(bestValue)} on ${day}, ${inAll}`}
      style={styles.place}>
      <View style={styles.stand}>
        {rank === 1 && <Icon name="crown" size={24} color="amber" />}
        <View style={[styles.disc, MEDALS[rank - 1]]}>
          <AppText variant="heading" maxFontSizeMultiplier={1.2}>
            {scale.figure(bestValue)}
          </AppText>
          <AppText variant="small" color="text" maxFontSizeMultiplier={1.2}>
            {day}
          </AppText>
        </View>
      </View>
      <AppText variant="label" center numberOfLines={2}>
        {displayName}
      </AppText>
      <AppText variant="small" center>
        {inAll}
      </AppText>
    </View>
  );
}

export function Podium({leaders, scale}: {leaders: Standing[]; scale: Scale}) {
  return (
    <Inline style={styles.podium}>
      {LEFT_TO_RIGHT.map(index => {
        const standing = leaders[index];
        return (
          <View key={index} style={styles.step}>
            {standing && <Place standing={standing} scale={scale} />}
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  podium: {alignItems: 'flex-start', marginBottom: space.xs},
  step: {flex: 1},
  place: {alignItems: 'center'},
  // The discs stand on one line, however the names under them wrap.
  stand: {height: 124, alignItems: 'center', justifyContent: 'flex-end'},
  disc: {
    aspectRatio: 1,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    ...shadow,
  },
});
