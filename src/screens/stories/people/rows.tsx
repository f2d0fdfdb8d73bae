import {
  approveFollower,
  askToFollow,
  removeFollower,
  unblockPerson,
  unfollow,
  type Person,
} from '@stridekin/core/api/people';
import {usePeopleChange} from '../../../api/people';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Inline} from '../../../components/Inline';
import {ListRow} from '../../../components/ListRow';
import type {MenuItem} from '../../../contexts/DialogContext';
import {OptionsButton} from '../../../components/OptionsButton';
import {useSafetyOptions} from './useSafetyOptions';

const FOLLOW_WORDS = {
  none: undefined,
  requested: {state: 'Waiting for approval', ending: 'Withdraw request'},
  approved: {state: 'You follow them', ending: 'Unfollow'},
};

interface RowProps {
  person: Person;
}

export function PersonRow({
  person,
  options = [],
}: RowProps & {options?: MenuItem[]}) {
  const {id, name, follow} = person;
  const change = usePeopleChange();
  const words = FOLLOW_WORDS[follow];
  const items = [...options, ...useSafetyOptions(person)];
  if (words) {
    items.unshift({
      label: words.ending,
      icon: 'user-minus',
      onPress: () => change(unfollow, {params: {id}}),
    });
  }
  return (
    <ListRow
      isName
      title={name}
      detail={words?.state}
      leading={<Avatar name={name} size={32} />}
      controls={
        <Inline gap="xs">
          {follow === 'none' && (
            <IconButton
              icon="user-plus"
              label={`Follow ${name}`}
              onPress={() => change(askToFollow, {params: {id}})}
            />
          )}
          <OptionsButton title={name} items={items} />
        </Inline>
      }
    />
  );
}

export function FollowerRow({person}: RowProps) {
  const change = usePeopleChange();
  const removal: MenuItem = {
    label: 'Remove follower',
    icon: 'user-times',
    onPress: () => change(removeFollower, {params: {id: person.id}}),
  };
  return <PersonRow person={person} options={[removal]} />;
}

export function RequestRow({person}: RowProps) {
  const {id, name} = person;
  const change = usePeopleChange();
  return (
    <Card>
      <Inline gap="m">
        <Avatar name={name} />
        <AppText variant="strong" fill>
          {name}
        </AppText>
        <OptionsButton title={name} items={useSafetyOptions(person)} />
      </Inline>
      <Inline>
        <Button
          fill
          label="Approve"
          spokenLabel={`Approve ${name}`}
          onPress={() => change(approveFollower, {params: {id}})}
        />
        <Button
          fill
          kind="outline"
          label="Decline"
          spokenLabel={`Decline ${name}`}
          onPress={() => change(removeFollower, {params: {id}})}
        />
      </Inline>
    </Card>
  );
}

export function BlockedRow({person: {id, name}}: RowProps) {
  const change = usePeopleChange();
  return (
    <ListRow
      isName
      title={name}
      leading={<Avatar name={name} />}
      controls={
        <Button
          kind="quiet"
          label="Unblock"
          spokenLabel={`Unblock ${name}`}
          onPress={() => change(unblockPerson, {params: {id}})}
        />
      }
    />
  );
}
