import {StyleSheet, View} from 'react-native';
import type {Action} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {space, type ColorName} from '../../../theme';
import {FaceText} from './FaceText';

export interface DiscProps extends Action {
  icon: IconName;
  disc?: ColorName;
  size?: number;
}

export function Disc({disc = 'navy', ...props}: DiscProps) {
  const ink = disc === 'white' ? 'navy' : 'white';
  return <IconButton {...props} disc={disc} color={ink} />;
}

/** Up to three round controls, each over its one-word label. */
export function Discs({choices}: {choices: DiscProps[]}) {
  return (
    <Inline gap="xs" style={styles.row}>
      {choices.map(choice => (
        <View key={choice.label} style={styles.choice}>
          <Disc {...choice} />
          <FaceText aria-hidden color="text">
            {choice.label}
          </FaceText>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {marginTop: space.xs},
  choice: {minWidth: 48, alignItems: 'center', gap: 2},
});
