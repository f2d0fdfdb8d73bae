import type {Standing} from '@stridekin/core/api/events';
import {useEventActions, useStandings} from '../../api/events';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useDialogs} from '../../contexts/DialogContext';
import type {ScreenProps} from '../../navigation/routes';

/** Where the organiser removes participants. */
export function EventMembersScreen({route}: ScreenProps<'EventMembers'>) {
  const standings = useStandings(route.params.id);
  const actions = useEventActions(route.params.id);
  const organiser = useAthlete();
  const {confirm} = useDialogs();
  const others = standings.data?.filter(({id}) => id !== organiser.id);

  async function remove({id, displayName}: Standing) {
    const isSure = await confirm({
      title: `Remove ${displayName}?`,
      message: 'Their workouts stop counting, and they cannot join again.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) {
      await actions.remove(id);
    }
  }

  return (
    <Screen title="Members" fixed>
      <PagedList
        list={{...standings, data: others}}
        empty={{
          icon: 'users',
          title: 'Only you so far',
          message: 'Go back and tap Invite to share the join code.',
        }}
        renderRow={member => (
          <ListRow
            isName
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            controls={
              <IconButton
                icon="user-minus"
                color="red"
                label={`Remove ${member.displayName}`}
                onPress={() => remove(member)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
