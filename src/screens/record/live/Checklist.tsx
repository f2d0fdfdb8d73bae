import type {Exercise} from '@stridekin/core/api/workouts';
import {cueOfExercise} from '@stridekin/core/plan/exerciseCues';
import {cleanText} from '@stridekin/core/text';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {TextBox} from '../../../components/forms/TextField';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {Tappable} from '../../../components/Tappable';
import {useRecorder} from '../../../contexts/RecordingContext';
import {useAction} from '../../../hooks/useAction';
import {Failure} from '../../../tasks/Failure';
import {refusalOfExercise} from '../../../tasks/recording/checklist';
import {colors, radius, space, TOUCH_SIZE} from '../../../theme';

function ExerciseRow({name, done}: Exercise) {
  const {markExercise, removeExercise} = useRecorder();
  const cue = cueOfExercise(name);
  return (
    <Inline>
      <Tappable
        role="checkbox"
        aria-label={name}
        accessibilityHint={cue}
        aria-checked={done}
        onPress={() => markExercise(name, !done)}
        style={styles.exercise}>
        <Inline style={[styles.box, done && styles.ticked]}>
          {done && <Icon name="check" size={13} color="white" />}
        </Inline>
        <View style={styles.fill}>
          <AppText>{name}</AppText>
          {!!cue && <AppText variant="small">{cue}</AppText>}
        </View>
      </Tappable>
      <IconButton
        icon="times"
        color="outline"
        label={`Remove ${name}`}
        onPress={() => removeExercise(name)}
      />
    </Inline>
  );
}

function NewExercise({exercises}: {exercises: Exercise[]}) {
  const {markExercise} = useRecorder();
  const [text, setText] = useState('');
  const name = cleanText(text);
  const {run: add} = useAction(() => {
    const refusal = refusalOfExercise(name, exercises);
    if (refusal) {
      throw new Failure(refusal);
    }
    markExercise(name, false);
    setText('');
  });
  return (
    <Inline style={styles.adder}>
      <TextBox
        label="Another exercise"
        placeholder="Another exercise"
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        submitBehavior="submit"
        onSubmitEditing={() => add()}
        // What was typed must not be lost when the athlete goes on to finish.
        onBlur={() => !refusalOfExercise(name, exercises) && add()}
        style={styles.fill}
      />
      <IconButton
        icon="plus"
        label="Add exercise"
        disc="navy"
        color="white"
        disabled={!name}
        onPress={add}
      />
    </Inline>
  );
}

export function Checklist({exercises}: {exercises: Exercise[]}) {
  const doneCount = exercises.filter(({done}) => done).length;
  const tally = `${doneCount} of ${exercises.length} done`;
  return (
    <Card
      title="Exercises"
      aside={<AppText variant="label">{tally}</AppText>}
      style={styles.card}>
      {exercises.map(exercise => (
        <ExerciseRow key={exercise.name} {...exercise} />
      ))}
      <NewExercise exercises={exercises} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs},
  exercise: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  box: {
    width: 26,
    height: 26,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: {borderColor: colors.green, backgroundColor: colors.green},
  adder: {marginTop: space.xs},
  fill: {flex: 1},
});
