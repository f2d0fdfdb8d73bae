import {useRef, useState} from 'react';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {useAction} from '../../../hooks/useAction';
import {isNearlyEmpty, needsConsoleFigure} from '../readings';
import {ConsoleField, type ConsoleProps} from './ConsoleField';
import {useEnding} from './useEnding';

export function FinishButton({recording, consoleEntry}: ConsoleProps) {
  const {finish, askToFinish} = useEnding(recording);
  const [isAskingConsole, setIsAskingConsole] = useState(false);
  const isConfirmed = useRef(false);
  const {run: finishIfConfirmed} = useAction(
    () => isConfirmed.current && finish(),
  );

  function ask() {
    const isFigureDue =
      needsConsoleFigure(recording) && !isNearlyEmpty(recording);
    if (consoleEntry.check() && !isFigureDue) {
      askToFinish();
    } else {
      setIsAskingConsole(true);
    }
  }

  function answer(confirms: boolean) {
    isConfirmed.current = confirms;
    setIsAskingConsole(false);
  }

  return (
    <>
      <IconButton
        icon="check"
        label="Finish"
        disc="green"
        color="white"
        size={64}
        disabled={recording.isEnding}
        onPress={ask}
      />
      <Sheet
        title="How far did you go?"
        message="Enter the distance that the treadmill shows now."
        isOpen={isAskingConsole}
        onClose={() => answer(false)}
        onGone={finishIfConfirmed}>
        <ConsoleField entry={consoleEntry} />
        <Button
          label={
            consoleEntry.text.trim() ? 'Finish and save' : 'Save without it'
          }
          onPress={() => consoleEntry.check() && answer(true)}
        />
        <Button kind="quiet" label="Keep going" onPress={() => answer(false)} />
      </Sheet>
    </>
  );
}
