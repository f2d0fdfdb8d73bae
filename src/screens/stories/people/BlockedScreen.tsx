import {usePeople} from '../../../api/people';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {BlockedRow} from './rows';

export function BlockedScreen() {
  return (
    <Screen fixed title="Blocked people">
      <PagedList
        list={usePeople('blocked')}
        renderRow={person => <BlockedRow person={person} />}
        empty={{
          icon: 'user-slash',
          title: 'Nobody is blocked',
          message: 'To block someone, open the options beside their name.',
        }}
      />
    </Screen>
  );
}
