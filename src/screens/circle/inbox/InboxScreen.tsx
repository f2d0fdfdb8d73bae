import {useNavigation} from '@react-navigation/native';
import type {InboxItem, InboxKind} from '@stridekin/core/api/inbox';
import {detailOf, headlineOf} from '@stridekin/core/circle/wording';
import {formatAge} from '@stridekin/core/dateText';
import {capitalise} from '@stridekin/core/text';
import {StyleSheet, View} from 'react-native';
import {useInbox, useMarkRead} from '../../../api/inbox';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import {useServerNow} from '../../../contexts/CircleContext';
import {cardSurface, colors, radius} from '../../../theme';
import {useOpenCircle} from '../useOpenCircle';

const LOOKS: Record<InboxKind, Pick<ListRowProps, 'icon' | 'iconColor'>> = {
  sos: {icon: 'exclamation-triangle', iconColor: 'red'},
  overdue: {icon: 'stopwatch', iconColor: 'red'},
  timerFired: {icon: 'stopwatch', iconColor: 'red'},
  cancelled: {icon: 'check-circle', iconColor: 'green'},
  responding: {icon: 'hands-helping', iconColor: 'green'},
  invite: {icon: 'envelope'},
  joined: {icon: 'user-check'},
  left: {icon: 'user-minus'},
  message: {icon: 'comment'},
};

function InboxRow({item, now}: {item: InboxItem; now: number}) {
  const navigation = useNavigation();
  const openCircle = useOpenCircle();
  const {kind, from, alertId} = item;
  const age = formatAge(now - Date.parse(item.createdAt));

  function open() {
    if (alertId) {
      const isOwnAlert = kind === 'responding' || kind === 'timerFired';
      navigation.navigate(isOwnAlert ? 'Sos' : 'Alert', {id: alertId});
    } else if (kind === 'message') {
      navigation.navigate('Conversation', {contactId: from.id});
    } else {
      openCircle(kind === 'invite' ? 'pending' : 'members');
    }
  }

  return (
    <ListRow
      {...LOOKS[kind]}
      title={headlineOf(kind, from.name)}
      detail={`${detailOf(item)}\n${capitalise(age)}`}
      trailing={
        !item.read && <View role="img" aria-label="New" style={styles.dot} />
      }
      style={!item.read && cardSurface}
      onPress={open}
    />
  );
}

export function InboxScreen() {
  const inbox = useInbox();
  const now = useServerNow();
  const openCircle = useOpenCircle();
  useMarkRead(inbox.data);
  return (
    <Screen fixed title="Inbox">
      <PagedList
        list={inbox}
        renderRow={item => <InboxRow item={item} now={now} />}
        empty={{
          icon: 'bell',
          title: 'Nothing here yet',
          message: 'Alerts, invites and messages from your circle arrive here.',
          action: {
            label: 'Open your circle',
            onPress: () => openCircle('members'),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
});
