import type {ReceivedInvite} from '@stridekin/core/api/circle';
import {StyleSheet, View} from 'react-native';
import {useCircleChanges} from '../../../api/circle';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {Inline} from '../../../components/Inline';
import {useDevice} from '../../../contexts/DeviceContext';
import {rowSurface} from '../../../theme';
import {useOpenCircle} from '../useOpenCircle';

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

export function ReceivedInvites({invites}: {invites: ReceivedInvite[]}) {
  return (
    <>
      {invites.length > 0 && <Heading title="Invites to you" />}
      {invites.map(invite => (
        <ReceivedCard key={invite.id} invite={invite} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sender: {flex: 1},
});
