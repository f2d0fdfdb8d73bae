import type {CoachMessage} from '@stridekin/core/api/coach';
import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useCoachMessages} from '../../../api/coach';
import type {Paged} from '../../../api/usePagedQuery';
import {Banner} from '../../../components/Banner';
import {Bubble} from '../../../components/chat/Bubble';
import {Spinner} from '../../../components/Loaded';
import {useSize} from '../../../hooks/useSize';
import type {OpenQuestion} from '../../../tasks/coach/CoachChat';
import {space} from '../../../theme';
import {OpenExchange} from './OpenExchange';
import {Reply} from './Reply';

const WELCOME =
  'I’m your AI coach. I see your plan and recent workouts, never your routes. Ask about training, or tell me when life gets in the way. I can be wrong, so you approve every change.';

type Row = CoachMessage | OpenQuestion;

function MessageRow({row}: {row: Row}) {
  if (!('role' in row)) {
    return <OpenExchange question={row} />;
  }
  return row.role === 'user' ? (
    <Bubble isOwn text={row.text} />
  ) : (
    <Reply message={row} />
  );
}

/** Above the oldest message: more that is loading or unread, or the welcome. */
function Beginning({data, error, hasMore, loadMore, refresh}: Paged<unknown>) {
  if (data && !hasMore) {
    return <Bubble text={WELCOME} />;
  }
  if (!error) {
    return <Spinner />;
  }
  const action = {label: 'Try again', onPress: data ? loadMore : refresh};
  return (
    <Banner
      message="Your earlier messages could not be loaded."
      action={action}
    />
  );
}

/** The chat, growing upwards. A `notice` follows the newest message. */
export function Messages({notice}: {notice: ReactElement | null}) {
  const {messages, open} = useCoachMessages();
  const list = useRef<FlatList<Row>>(null);
  const rows = [...open, ...(messages.data ?? [])];
  const newestId = rows[0]?.id;
  const frame = useSize();
  const newest = useSize();
  // A reply that is taller than the screen is read from its first line.
  const overflow = Math.max(0, newest.height + space.s - frame.height);
  const offset = notice ? 0 : overflow;
  useEffect(() => {
    list.current?.scrollToOffset({offset, animated: false});
  }, [newestId, offset]);

  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      renderItem={({item, index}) => (
        <View onLayout={index === 0 ? newest.onLayout : undefined}>
          <MessageRow row={item} />
        </View>
      )}
      onLayout={frame.onLayout}
      ListHeaderComponent={notice}
      ListFooterComponent={<Beginning {...messages} />}
      onEndReached={messages.hasMore ? messages.loadMore : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  rows: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    gap: space.s,
  },
});
