import type {Circle, CircleMember} from '@stridekin/core/api/circle';
import {headlineOf} from '@stridekin/core/circle/wording';
import {formatAge} from '@stridekin/core/dateText';
import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {useIsConnected, useServerNow} from '../../../contexts/CircleContext';
import {useOpenCircle} from '../useOpenCircle';
import {ContactRow} from './ContactRow';
import {InviteButton} from './InviteButton';

function MemberRow({member}: {member: CircleMember}) {
  const now = useServerNow();
  const isConnected = useIsConnected();
  const lastOnline = member.lastOnlineAt
    ? `Last online ${formatAge(now - Date.parse(member.lastOnlineAt))}`
    : 'Gets alerts by email';
  return (
    <ContactRow
      contact={member}
      detail={member.reachable && isConnected ? 'Reachable now' : lastOnline}
      parting={{
        title: `Remove ${member.name}?`,
        message:
          'They stop seeing your location and getting your alerts at once.',
        confirmLabel: 'Remove',
      }}
    />
  );
}

export function MembersPane({circle}: {circle: Circle}) {
  const openCircle = useOpenCircle();
  const [invite] = circle.receivedInvites;
  return (
    <>
      {invite && (
        <ListRow
          icon="envelope"
          title={headlineOf('invite', invite.from.name)}
          onPress={() => openCircle('pending')}
        />
      )}
      {circle.members.length === 0 && (
        <Banner
          icon="users"
          title="No one is in your circle yet"
          message="An SOS would reach no one. Invite people you trust."
        />
      )}
      {circle.members.map(member => (
        <MemberRow key={member.id} member={member} />
      ))}
      <InviteButton circle={circle} />
    </>
  );
}
