import {SEARCH_LIMIT} from '@stridekin/core/api/people';
import {useState} from 'react';
import {
  useFollowRequestCount,
  usePeople,
  usePeopleSearch,
} from '../../../api/people';
import {AppText} from '../../../components/AppText';
import {TextBox} from '../../../components/forms/TextField';
import {IconButton} from '../../../components/IconButton';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {Segments} from '../../../components/Segments';
import {useSettled} from '../../../hooks/useSettled';
import type {ScreenProps} from '../../../navigation/routes';
import {FollowerRow, PersonRow, RequestRow} from './rows';

const TYPING_PAUSE_MS = 250;

const PANES = {
  following: {
    Row: PersonRow,
    title: 'You follow nobody yet',
    message: 'Search for a friend by name, and ask to follow their stories.',
  },
  followers: {
    Row: FollowerRow,
    title: 'No followers yet',
    message: 'Friends can find you by name, and you approve each one.',
  },
  requests: {
    Row: RequestRow,
    title: 'No requests',
    message: 'When someone asks to follow you, you decide here.',
  },
};

const TABS = [
  {value: 'following', label: 'Following'},
  {value: 'followers', label: 'Followers'},
  {value: 'requests', label: 'Requests'},
] as const;

function Pane({list}: {list: keyof typeof PANES}) {
  const {Row, ...empty} = PANES[list];
  return (
    <PagedList
      list={usePeople(list)}
      header={
        <AppText variant="caption" center>
          Followers see your stories, not your live location.
        </AppText>
      }
      renderRow={person => <Row person={person} />}
      empty={{icon: 'user-friends', ...empty}}
    />
  );
}

function Matches({name}: {name: string}) {
  return (
    <PagedList
      list={usePeopleSearch(name)}
      renderRow={person => <PersonRow person={person} />}
      empty={{
        icon: 'search',
        title: 'Nobody by that name',
        message: 'Try a part of the name. People cannot be found by email.',
      }}
    />
  );
}

export function PeopleScreen({navigation}: ScreenProps<'People'>) {
  const requests = useFollowRequestCount();
  const [list, setList] = useState<keyof typeof PANES>(
    requests > 0 ? 'requests' : 'following',
  );
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim(), TYPING_PAUSE_MS);

  return (
    <Screen
      fixed
      title="People"
      actions={
        <IconButton
          icon="user-slash"
          label="Blocked people"
          onPress={() => navigation.navigate('Blocked')}
        />
      }
      top={
        <>
          <TextBox
            label="Search by name"
            placeholder="Search by name"
            inputMode="search"
            autoCorrect={false}
            clearButtonMode="always"
            maxLength={SEARCH_LIMIT}
            value={typed}
            onChangeText={setTyped}
          />
          {!name && (
            <Segments
              label="People"
              options={TABS}
              value={list}
              onChange={setList}
            />
          )}
        </>
      }>
      {name ? <Matches name={name} /> : <Pane key={list} list={list} />}
    </Screen>
  );
}
