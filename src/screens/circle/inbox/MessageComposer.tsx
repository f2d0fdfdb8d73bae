import type {Contact} from '@stridekin/core/api/circle';
import {sendCircleMessage} from '@stridekin/core/api/inbox';
import {useState} from 'react';
import {useSendMessage} from '../../../api/inbox';
import {Composer} from '../../../components/chat/Composer';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';

export function MessageComposer({to}: {to: Contact}) {
  const [draft, setDraft] = useState('');
  const sendMessage = useSendMessage();
  useLeaveGuard(draft.trim() !== '');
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
