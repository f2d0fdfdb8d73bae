import {zodResolver} from '@hookform/resolvers/zod';
import {inviteToCircle, type Circle} from '@stridekin/core/api/circle';
import {CIRCLE_SIZE, INVITE_LIFETIME_DAYS} from '@stridekin/core/circle/limits';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useCircleChanges} from '../../../api/circle';
import {Button} from '../../../components/Button';
import {EMAIL_KEYBOARD, FormText} from '../../../components/forms/TextField';
import {Sheet} from '../../../components/Sheet';
import {useNotice} from '../../../contexts/NoticeContext';
import {messageOf} from '../../../tasks/Failure';

export function InviteButton({circle}: {circle: Circle}) {
  const [isOpen, setIsOpen] = useState(false);
  const {invite} = useCircleChanges();
  const showNotice = useNotice();
  const form = useForm({
    resolver: zodResolver(inviteToCircle.body),
    defaultValues: {email: ''},
  });

  const send = form.handleSubmit(async ({email}) => {
    try {
      await invite(email);
    } catch (error) {
      return form.setError('email', {message: messageOf(error)});
    }
    setIsOpen(false);
    form.reset();
    showNotice(`Invite sent to ${email}.`);
  });

  const openInvites = circle.sentInvites.filter(sent => !sent.expired);
  const taken = circle.members.length + openInvites.length;
  const isFull = taken >= CIRCLE_SIZE;

  return (
    <>
      <Button
        kind="outline"
        icon="user-plus"
        label={`${isFull ? 'Your circle is full' : 'Invite by email'} · ${taken} of ${CIRCLE_SIZE}`}
        disabled={isFull}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Invite someone you trust"
        message="Once they accept, they get your alerts, and see your location while you share it."
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <FormText
          {...EMAIL_KEYBOARD}
          control={form.control}
          name="email"
          label="Email"
          hint={`They need no account yet. An invite lasts ${INVITE_LIFETIME_DAYS} days.`}
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={() => send()}
        />
        <Button label="Send invite" onPress={send} />
        <Button label="Cancel" kind="quiet" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
