import {FlatList, StyleSheet} from 'react-native';
import {useCircle} from '../../../api/circle';
import {useConversation} from '../../../api/inbox';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {space} from '../../../theme';
import {MessageBubble} from './MessageBubble';
import {MessageComposer} from './MessageComposer';

export function ConversationScreen({route}: ScreenProps<'Conversation'>) {
  const {contactId} = route.params;
  const messages = useConversation(contactId);
  const circle = useCircle().data;
  const contacts = circle && [...circle.members, ...circle.watching];
  const contact = contacts?.find(each => each.id === contactId);
  const hasMessages = Boolean(messages.data?.length);

  return (
    <Screen
      title={contact?.name ?? 'Messages'}
      fixed={hasMessages}
      footer={
        contact ? (
          <MessageComposer key={contact.id} to={contact} />
        ) : (
          contacts && (
            <Banner message="You are no longer in a circle together." />
          )
        )
      }>
      <Loaded query={messages}>
        {data =>
          hasMessages ? (
            <FlatList
              inverted
              data={data}
              renderItem={({item}) => <MessageBubble message={item} />}
              onEndReached={messages.hasMore ? messages.loadMore : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.messages}
              tabIndex={0}
            />
          ) : (
            <EmptyState
              icon="comment"
              title="No messages yet"
              message={
                contact
                  ? 'Send a cheer, or say where you are heading.'
                  : 'Notes go between an athlete and their circle.'
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  messages: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    gap: space.s,
  },
});
