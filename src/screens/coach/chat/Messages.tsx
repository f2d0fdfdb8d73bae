import type {CoachMessage} from '@stridekin/core/api/coach';
import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useCoachMessages} from '../../../api/coach';
import {Bubble} from '../../../components/chat/Bubble';
import {Spinner} from '../../../components/Loaded';
import type {OpenQuestion} from '../../../tasks/coach/CoachChat';
import {space} from '../../../theme';
import {OpenExchange} from './OpenExchange';
import {Reply} from './Reply';

const WELCOME =
  'I’m your AI coach. I can see your plan, readiness and recent workouts, but never where you go. Ask me about your training, or tell me when life gets in the way. I can make mistakes, so nothing changes until you tap Apply.';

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

/** The chat, growing upwards. `notices` follow the newest message. */
export function Messages({notices}: {notices?: ReactElement}) {
  const {messages, open} = useCoachMessages();
  const list = useRef<FlatList<Row>>(null);
  const rows = [...open, ...(messages.data ?? [])];
  const newestId = rows[0]?.id;
  useEffect(() => list.current?.scrollToOffset({offset: 0}), [newestId]);

  const isLoading = !messages.error && (messages.hasMore || !messages.data);
  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      renderItem={({item}) => <MessageRow row={item} />}
      ListHeaderComponent={notices}
      ListFooterComponent={isLoading ? <Spinner /> : <Bubble text={WELCOME} />}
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
