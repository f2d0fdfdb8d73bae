import {StyleSheet, View} from 'react-native';
import type {FeedStory} from '../../../api/storyOverlay';
import {saveStory, storyEntity} from '../../../api/storyWrites';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Meter} from '../../../components/Meter';
import {useIsOnline, useSession} from '../../../contexts/SessionContext';
import {useObservable} from '../../../hooks/useObservable';
import {space} from '../../../theme';

export function SendingState({story}: {story: FeedStory}) {
  const {outbox} = useSession();
  const isOnline = useIsOnline();
  const sent = useObservable(outbox.progress)[storyEntity(story.id)] ?? 0;
  const {photo, refusal} = story;
  const retry = photo && {
    label: 'Try again',
    onPress: () => saveStory(outbox, story, photo),
  };
  return (
    <View style={styles.state}>
      {refusal ? (
        <Banner
          tone="problem"
          title="Not posted"
          message={refusal}
          action={retry}
        />
      ) : (
        <>
          <AppText variant="caption">
            {isOnline ? 'Posting…' : 'Saved. It posts once you are online.'}
          </AppText>
          {isOnline && <Meter label="Sending the photo" share={sent} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {padding: space.m, paddingTop: 0, gap: space.xs},
});
