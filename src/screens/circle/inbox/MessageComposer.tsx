import type {Contact} from '@stridekin/core/api/circle';
import {sendCircleMessage} from '@stridekin/core/api/inbox';
import {useSendMessage} from '../../../api/inbox';
import {Composer} from '../../../components/chat/Composer';
import {useDraft} from '../../../hooks/useDraft';

export function MessageComposer({to}: {to: Contact}) {
  const [draft = '', setDraft] = useDraft<string>(`message/${to.id}`);
  const sendMessage = useSendMessage();
  return (
    <Composer
      placeholder="Write a short note"
      rule={sendCircleMessage.body.shape.text}
      draft={draft}
      onChange={setDraft}
      onSend={text => sendMessage(to, text)}
    />
  );
}
