import {StyleSheet} from 'react-native';
import {Inline} from '../../../components/Inline';
import {useIsTyping} from '../../../hooks/useIsTyping';
import {SosButton} from '../../circle/sos/SosButton';
import {SosCaveat} from '../../circle/sos/SosCaveat';
import type {ConsoleProps} from './ConsoleField';
import {FinishButton} from './FinishButton';
import {PauseButton} from './PauseButton';

export function Controls({recording, consoleEntry}: ConsoleProps) {
  // A small phone has no room for these as well as a keyboard and a field.
  const hasSos = !useIsTyping();
  return (
    <>
      <Inline gap="xl" style={styles.row}>
        {hasSos && <SosButton />}
        <PauseButton recording={recording} />
        <FinishButton recording={recording} consoleEntry={consoleEntry} />
      </Inline>
      {hasSos && <SosCaveat />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
});
