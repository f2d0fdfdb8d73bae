import {useNavigation} from '@react-navigation/native';
import type {EventDetail} from '@stridekin/core/api/events';
import {formatJoinCode} from '@stridekin/core/events/wording';
import {useEventActions} from '../../api/events';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDevice} from '../../contexts/DeviceContext';
import {useDialogs, type MenuItem} from '../../contexts/DialogContext';

function whatLeavingDoes(event: EventDetail, isOrganiser: boolean): string {
  if (event.participantCount === 1) {
    return 'You are its only member, so the event will be deleted.';
  }
  const handOver = isOrganiser ? ' The next member becomes its organiser.' : '';
  return `Your workouts will no longer count towards it.${handOver}`;
}

export function ParticipantActions({
  event,
  joinCode,
}: {
  event: EventDetail;
  joinCode: string;
}) {
  const navigation = useNavigation();
  const {sharing} = useDevice();
  const {confirm, showMenu} = useDialogs();
  const actions = useEventActions(event.id);
  const isOrganiser = event.ownerId === useAthlete().id;

  function invite() {
    const code = formatJoinCode(joinCode);
    const invitation = `Join “${event.name}” in Stridekin: open Events and enter the code ${code}`;
    showMenu({
      title: code,
      message: 'Anyone with this code can join, under Events.',
      items: [
        {
          label: 'Share the code',
          icon: 'share-alt',
          onPress: () => sharing.shareText(invitation),
        },
      ],
      cancelLabel: 'Close',
    });
  }

  async function leave() {
    const isSure = await confirm({
      title: 'Leave this event?',
      message: whatLeavingDoes(event, isOrganiser),
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (isSure) {
      await actions.leave();
      navigation.goBack();
    }
  }

  async function end() {
    const isSure = await confirm({
      title: 'End this event now?',
      message:
        'Workouts that start from now on will not count. This cannot be undone.',
      confirmLabel: 'End now',
      destructive: true,
    });
    if (isSure) {
      await actions.end();
    }
  }

  function manage() {
    const items: MenuItem[] = [
      {
        label: 'Edit event',
        icon: 'pen',
        onPress: () => navigation.navigate('EventForm', {event}),
      },
      {
        label: 'Members',
        icon: 'users',
        onPress: () => navigation.navigate('EventMembers', {id: event.id}),
      },
    ];
    if (event.status !== 'ended') {
      items.push({label: 'End event', icon: 'flag-checkered', onPress: end});
    }
    items.push({label: 'Leave event', icon: 'sign-out-alt', onPress: leave});
    showMenu({title: event.name, items});
  }

  return (
    <Inline>
      {event.status !== 'ended' && (
        <Button label="Invite" icon="user-plus" fill onPress={invite} />
      )}
      {isOrganiser ? (
        <Button
          label="Manage"
          icon="cog"
          kind="outline"
          fill
          onPress={manage}
        />
      ) : (
        <Button label="Leave event" kind="outline" fill onPress={leave} />
      )}
    </Inline>
  );
}
