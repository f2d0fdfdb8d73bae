import {
  ACTIVITIES,
  ACTIVITY_NAMES,
  GPS_ACTIVITIES,
  usesGps,
  type Activity,
} from '@stridekin/core/workout/activity';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ACTIVITY_ICONS, Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {Tappable} from '../../../components/Tappable';
import {cardSurface, colors, space} from '../../../theme';

const INDOOR_ACTIVITIES = ACTIVITIES.filter(activity => !usesGps(activity));

interface ActivityPickerProps {
  value: Activity;
  onChange(activity: Activity): void;
  isGpsDisabled: boolean;
}

export function ActivityPicker({
  value,
  onChange,
  isGpsDisabled,
}: ActivityPickerProps) {
  function tileFor(activity: Activity) {
    const isChosen = activity === value;
    return (
      <Tappable
        key={activity}
        role="radio"
        aria-checked={isChosen}
        disabled={isGpsDisabled && usesGps(activity)}
        onPress={() => onChange(activity)}
        style={[styles.tile, isChosen && styles.chosen]}>
        <Icon
          name={ACTIVITY_ICONS[activity]}
          size={26}
          color={isChosen ? 'white' : 'navy'}
        />
        <AppText variant="label" color={isChosen ? 'white' : 'text'}>
          {ACTIVITY_NAMES[activity]}
        </AppText>
      </Tappable>
    );
  }
  return (
    <View role="radiogroup" aria-label="Type of workout" style={styles.groups}>
      <Inline wrap>{GPS_ACTIVITIES.map(tileFor)}</Inline>
      <Inline wrap>{INDOOR_ACTIVITIES.map(tileFor)}</Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {gap: space.s},
  tile: {
    ...cardSurface,
    flexGrow: 1,
    flexBasis: 60,
    alignItems: 'center',
    paddingVertical: space.m,
    gap: space.xs,
  },
  chosen: {backgroundColor: colors.navy},
});
