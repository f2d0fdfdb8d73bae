import {useNavigation} from '@react-navigation/native';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {StyleSheet} from 'react-native';
import {saveWorkoutEdit} from '../../../api/workoutWrites';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SliderField} from '../../../components/forms/SliderField';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {useSession} from '../../../contexts/SessionContext';
import {colors, space, TOUCH_SIZE} from '../../../theme';

const UNRATED = 0;

export function EffortCard({routed}: {routed: RoutedWorkout}) {
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {id, effort, notes} = routed.workout;
  return (
    <Card>
      <SliderField
        label="How hard did it feel?"
        hint="1 is very easy, 7 is hard and 10 is all out."
        value={effort ?? UNRATED}
        max={10}
        describe={value => (value === UNRATED ? 'Not rated' : `${value} / 10`)}
        onChange={value =>
          saveWorkoutEdit(outbox, routed, {
            effort: value === UNRATED ? null : value,
          })
        }
      />
      <Tappable
        onPress={() =>
          navigation.navigate('EditWorkout', {id, startsAtNotes: true})
        }
        style={styles.notes}>
        <AppText color={notes ? 'text' : 'muted'} fill>
          {notes || 'Add a note…'}
        </AppText>
        <Icon name="pen" size={14} />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: {
    minHeight: TOUCH_SIZE,
    paddingTop: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
});
