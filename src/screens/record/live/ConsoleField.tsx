import {toUnits} from '@stridekin/core/units';
import {consoleDistanceField} from '@stridekin/core/workout/typed';
import {useState} from 'react';
import {TextField} from '../../../components/forms/TextField';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useRecorder} from '../../../contexts/RecordingContext';
import type {LiveRecording} from '../../../tasks/recording/types';

/** The console's figure as it is typed. It counts as soon as it makes sense. */
export function useConsoleEntry() {
  const recorder = useRecorder();
  const {units} = useAthlete();
  const [error, setError] = useState<string>();
  const [text, setText] = useState(() => {
    const distanceM = recorder.live.get()?.console?.distanceM;
    return distanceM
      ? String(Number(toUnits(distanceM, units).toFixed(3)))
      : '';
  });
  const parse = (typed: string) => consoleDistanceField(units).safeParse(typed);

  function type(typed: string) {
    setText(typed);
    setError(undefined);
    recorder.setConsoleDistance(parse(typed).data ?? null);
  }

  /** Shows what is wrong with the figure. An empty field is fine. */
  function check(): boolean {
    const problem = text.trim() === '' ? undefined : parse(text).error;
    setError(problem?.issues[0]?.message);
    return !problem;
  }

  return {text, error, type, check};
}

type ConsoleEntry = ReturnType<typeof useConsoleEntry>;

export interface ConsoleProps {
  recording: LiveRecording;
  consoleEntry: ConsoleEntry;
}

export function ConsoleField({
  entry,
  hint,
}: {
  entry: ConsoleEntry;
  hint?: string;
}) {
  const {units} = useAthlete();
  return (
    <TextField
      label={`Console distance (${units})`}
      hint={hint}
      inputMode="decimal"
      enterKeyHint="done"
      value={entry.text}
      error={entry.error}
      onChangeText={entry.type}
      onBlur={entry.check}
    />
  );
}
