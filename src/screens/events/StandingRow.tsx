import type {Standing} from '@stridekin/core/api/events';
import {formatDate} from '@stridekin/core/dateText';
import type {Scale} from '@stridekin/core/events/wording';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Inline} from '../../components/Inline';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {useAthlete} from '../../contexts/AthleteContext';

export function StandingRow({
  standing,
  scale,
}: {
  standing: Standing;
  scale: Scale;
}) {
  const {id, rank, displayName, total, bestValue, bestDate} = standing;
  const isOwn = id === useAthlete().id;
  return (
    <ListRow
      isName
      leading={
        <Inline>
          <AppText variant="strong">{bestDate ? rank : '–'}</AppText>
          <Avatar name={displayName} size={32} />
        </Inline>
      }
      title={isOwn ? 'You' : displayName}
      detail={bestDate ? scale.inAll(total) : 'Nothing counted yet'}
      trailing={
        bestDate && (
          <View style={styles.bestDay}>
            <Pill
              label={scale.format(bestValue)}
              color={isOwn ? 'amber' : 'paleAmber'}
            />
            <AppText variant="small">{formatDate(bestDate, 'short')}</AppText>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  bestDay: {alignItems: 'center', gap: 2},
});
