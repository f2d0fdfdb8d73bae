import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotice} from '../../contexts/NoticeContext';
import {colors, radius, space} from '../../theme';

export interface IssuedKey {
  key: string;
  uploadUrl: string;
}

interface CopyableProps {
  label: string;
  noun: string;
  text: string;
}

function Copyable({label, noun, text}: CopyableProps) {
  const {sharing} = useDevice();
  const showNotice = useNotice();

  async function copy() {
    await sharing.copyText(text);
    showNotice(`The ${noun} is copied.`);
  }

  return (
    <Inline style={styles.box}>
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        <AppText selectable variant="small" color="text" style={styles.code}>
          {text}
        </AppText>
      </View>
      <IconButton icon="copy" label={`Copy the ${noun}`} onPress={copy} />
    </Inline>
  );
}

export function NewKey({issued, onDone}: {issued: IssuedKey; onDone(): void}) {
  const {key, uploadUrl} = issued;
  return (
    <>
      <AppText variant="caption">
        Copy this key into your platform or sync tool now: it is shown only
        once. It can add workouts, and cannot read or change anything.
      </AppText>
      <Copyable label="Your key" noun="key" text={key} />
      <Copyable
        label="To send a file"
        noun="command"
        text={`curl -H "Authorization: Bearer ${key}" -F file=@run.fit ${uploadUrl}`}
      />
      <Button label="I have saved the key" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: space.s,
    paddingLeft: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.row,
  },
  words: {flex: 1, gap: space.xs},
  code: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});
