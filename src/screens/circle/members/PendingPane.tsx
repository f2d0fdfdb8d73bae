import type {
  Circle,
  ReceivedInvite,
  SentInvite,
} from '@stridekin/core/api/circle';
import {DAY_MS} from '@stridekin/core/clock';
import {plural} from '@stridekin/core/text';
import {StyleSheet, View} from 'react-native';
import {useCircleChanges} from '../../../api/circle';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Heading} from '../../../components/Heading';
import {Inline} from '../../../components/Inline';
import {ListRow} from '../../../components/ListRow';
import {useServerNow} from '../../../contexts/CircleContext';
import {useDevice} from '../../../contexts/DeviceContext';
import type {MenuItem} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';
import {rowSurface} from '../../../theme';
import {useOpenCircle} from '../useOpenCircle';
import {InviteButton} from './InviteButton';
import {OptionsButton} from '../../../components/OptionsButton';

function ReceivedCard({invite: {id, from}}: {invite: ReceivedInvite}) {
  const {permissions} = useDevice();
  const {accept, endLink} = useCircleChanges();
  const openCircle = useOpenCircle();

  async function join() {
    await accept(id);
    await permissions.request('notifications');
    openCircle('watching');
  }

  return (
    <Card style={rowSurface}>
      <Inline gap="m">
        <Avatar name={from.name} />
        <View style={styles.sender}>
          <AppText variant="strong">{from.name}</AppText>
          <AppText variant="caption">{from.email}</AppText>
        </View>
      </Inline>
      <AppText variant="caption">
        You would get their alerts and see their location while they share it.
        They would not see yours.
      </AppText>
      <Inline>
        <Button
          fill
          label="Accept"
          spokenLabel={`Accept ${from.name}'s invite`}
          onPress={join}
        />
        <Button
          fill
          kind="outline"
          label="Decline"
          spokenLabel={`Decline ${from.name}'s invite`}
          onPress={() => endLink(id)}
        />
      </Inline>
    </Card>
  );
}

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
      {receivedInvites.length > 0 && <Heading title="Invites to you" />}
      {receivedInvites.map(invite => (
        <ReceivedCard key={invite.id} invite={invite} />
      ))}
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

const styles = StyleSheet.create({
  sender: {flex: 1},
});
