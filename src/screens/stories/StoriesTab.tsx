import {useNavigation} from '@react-navigation/native';
import {plural} from '@stridekin/core/text';
import {StyleSheet, View} from 'react-native';
import {useFollowRequestCount} from '../../api/people';
import {useFeed} from '../../api/stories';
import type {FeedStory} from '../../api/storyOverlay';
import {AdCard} from '../../components/AdCard';
import {Button} from '../../components/Button';
import {CountButton} from '../../components/CountButton';
import {Inline} from '../../components/Inline';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {colors, space} from '../../theme';
import {StoryCard} from './feed/StoryCard';

const FIRST_AD_AFTER = 3;
const STORIES_PER_AD = 8;

function renderStory(story: FeedStory, index: number) {
  const adSlot = (index + 1 - FIRST_AD_AFTER) / STORIES_PER_AD;
  return (
    <View style={styles.row}>
      <StoryCard story={story} />
      {Number.isInteger(adSlot) && <AdCard slot={adSlot + 1} />}
    </View>
  );
}

function FeedHeader({requests}: {requests: number}) {
  const navigation = useNavigation();
  return (
    <>
      <Inline>
        <Button
          fill
          icon="camera"
          label="Post"
          spokenLabel="Post a story"
          onPress={() => navigation.navigate('NewStory')}
        />
        <Button
          kind="outline"
          icon="palette"
          label="Share Studio"
          onPress={() => navigation.navigate('ShareStudio')}
        />
      </Inline>
      {requests > 0 && (
        <ListRow
          icon="user-plus"
          title={plural(requests, 'follow request')}
          onPress={() => navigation.navigate('People')}
          style={styles.requests}
        />
      )}
    </>
  );
}

export function StoriesTab() {
  const navigation = useNavigation();
  const feed = useFeed();
  const requests = useFollowRequestCount();
  const openPeople = () => navigation.navigate('People');
  return (
    <Screen
      fixed
      title="Stories"
      actions={
        <CountButton
          icon="user-friends"
          label={requests > 0 ? `People, ${requests} waiting` : 'People'}
          count={requests}
          onPress={openPeople}
        />
      }>
      <PagedList
        list={feed}
        header={<FeedHeader requests={requests} />}
        renderRow={renderStory}
        empty={{
          icon: 'images',
          title: 'No stories yet',
          message:
            'Moments from you, your circle and the people you follow appear here.',
          action: {label: 'Find people', onPress: openPeople},
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.m, marginTop: space.xs},
  requests: {backgroundColor: colors.paleAmber},
});
