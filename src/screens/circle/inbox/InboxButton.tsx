import {useNavigation} from '@react-navigation/native';
import {useUnreadCount} from '../../../api/inbox';
import {CountButton} from '../../../components/CountButton';

export function InboxButton() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <CountButton
      icon="bell"
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
