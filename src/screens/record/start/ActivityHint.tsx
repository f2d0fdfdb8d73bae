import type {Activity} from '@stridekin/core/workout/activity';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ACTIVITY_ICONS, Icon} from '../../../components/Icon';
import {rowSurface, space} from '../../../theme';

const HINTS: Record<Activity, string> = {
  run: 'Your route, pace and splits, measured by GPS. No network needed.',
  walk: 'Your route, distance and steps. No network needed.',
  cycle: 'Your route, speed and climbing, measured by GPS.',
  trek: 'Your route and ascent, however slow the going. No network needed.',
  treadmill:
    'Carry your phone and your steps give an estimate, or type in the distance that the treadmill shows.',
  strength:
    'A timer and a checklist of exercises, which you can make your own.',
  yoga: 'A timer and a checklist for yoga, stretching and mobility work.',
};

export function ActivityHint({activity}: {activity: Activity}) {
  return (
    <Card style={styles.card}>
      <Icon name={ACTIVITY_ICONS[activity]} size={48} />
      <AppText color="muted" center>
        {HINTS[activity]}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...rowSurface,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
});
