import type {Contact} from '@stridekin/core/api/circle';
import {sendCircleMessage} from '@stridekin/core/api/inbox';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSendMessage} from '../../../api/inbox';
import {AppText} from '../../../components/AppText';
import {TextBox} from '../../../components/forms/TextField';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {useAction} from '../../../hooks/useAction';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';

export function MessageComposer({to}: {to: Contact}) {
  const [draft, setDraft] = useState('');
  const sendMessage = useSendMessage();
  const hasDraft = draft.trim() !== '';
  const {data: text, error} =
    sendCircleMessage.body.shape.text.safeParse(draft);
  useLeaveGuard(hasDraft);

  const {run: send} = useAction(async () => {
    if (text) {
      await sendMessage(to, text);
      setDraft('');
    }
  });

  return (
    <>
      {hasDraft && error && (
        <AppText role="alert" variant="caption" color="darkRed">
          {error.issues[0]?.message}
        </AppText>
      )}
      <Inline>
        <TextBox
          label="Message"
          placeholder="Write a short note"
          value={draft}
          onChangeText={setDraft}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={() => send()}
          style={styles.input}
        />
        <IconButton
          icon="paper-plane"
          label="Send"
          color="white"
          disc="navy"
          disabled={!text}
          onPress={send}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1},
});
