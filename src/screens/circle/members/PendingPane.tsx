import type {Circle, SentInvite} from '@stridekin/core/api/circle';
import {DAY_MS} from '@stridekin/core/clock';
import {plural} from '@stridekin/core/text';
import {useCircleChanges} from '../../../api/circle';
import {EmptyState} from '../../../components/EmptyState';
import {Heading} from '../../../components/Heading';
import {ListRow} from '../../../components/ListRow';
import {OptionsButton} from '../../../components/OptionsButton';
import {useServerNow} from '../../../contexts/CircleContext';
import type {MenuItem} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';
import {InviteButton} from './InviteButton';
import {ReceivedInvites} from './ReceivedInvites';

function SentRow({invite: sent}: {invite: SentInvite}) {
  const {invite, endLink} = useCircleChanges();
  const showNotice = useNotice();
  const leftMs = Date.parse(sent.expiresAt) - useServerNow();
  const daysLeft = plural(Math.max(1, Math.round(leftMs / DAY_MS)), 'day');

  async function resend() {
    await invite(sent.email);
    showNotice(`Invite sent again to ${sent.email}.`);
  }

  const options: MenuItem[] = [
    {label: 'Resend invite', icon: 'paper-plane', onPress: resend},
    {
      label: 'Withdraw invite',
      icon: 'times',
      destructive: true,
      onPress: () => endLink(sent.id),
    },
  ];

  return (
    <ListRow
      icon="envelope"
      title={sent.email}
      detail={leftMs > 0 ? `Invited · ${daysLeft} left` : 'Expired'}
      controls={<OptionsButton title={sent.email} items={options} />}
    />
  );
}

export function PendingPane({circle}: {circle: Circle}) {
  const {receivedInvites, sentInvites} = circle;
  return (
    <>
      <ReceivedInvites invites={receivedInvites} />
      {sentInvites.length > 0 && <Heading title="Invites you sent" />}
      {sentInvites.map(invite => (
        <SentRow key={invite.id} invite={invite} />
      ))}
      {receivedInvites.length + sentInvites.length === 0 && (
        <EmptyState
          icon="envelope-open"
          title="No open invites"
          message="Invites that you send or receive wait here for an answer."
        />
      )}
      <InviteButton circle={circle} />
    </>
  );
}
