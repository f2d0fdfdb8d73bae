import {StyleSheet} from 'react-native';
import type {ZodType} from 'zod';
import {useAction} from '../../hooks/useAction';
import {colors} from '../../theme';
import {AppText} from '../AppText';
import {TextBox} from '../forms/TextField';
import {IconButton} from '../IconButton';
import {Inline} from '../Inline';

interface ComposerProps {
  placeholder: string;
  /** The contract's own rule for the text. */
  rule: ZodType<string>;
  draft: string;
  isLocked?: boolean;
  onChange(draft: string): void;
  /** The draft is cleared once this has succeeded. */
  onSend(text: string): unknown;
}

/** A chat's input and its send button. */
export function Composer(props: ComposerProps) {
  const {draft, isLocked = false, onChange} = props;
  const {data: text, error} = props.rule.safeParse(draft);
  const {run: send} = useAction(async () => {
    if (text && !isLocked) {
      await props.onSend(text);
      onChange('');
    }
  });
  return (
    <>
      {draft.trim() !== '' && error && (
        <AppText role="alert" variant="caption" color="darkRed">
          {error.issues[0]?.message}
        </AppText>
      )}
      <Inline>
        <TextBox
          label="Message"
          placeholder={props.placeholder}
          placeholderTextColor={isLocked ? colors.muted : colors.hint}
          value={draft}
          readOnly={isLocked}
          onChangeText={onChange}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={() => send()}
          style={[styles.input, isLocked && styles.locked]}
        />
        <IconButton
          icon={isLocked ? 'lock' : 'paper-plane'}
          label="Send"
          color="white"
          disc="navy"
          disabled={!text || isLocked}
          onPress={send}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1},
  locked: {backgroundColor: colors.track},
});
