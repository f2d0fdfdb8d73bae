import {useNavigation} from '@react-navigation/native';
import {formatAge} from '@stridekin/core/dateText';
import {clamp} from '@stridekin/core/numbers';
import {ACTIVITY_NAMES} from '@stridekin/core/workout/activity';
import {describeWorkout} from '@stridekin/core/workout/figures';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FeedStory} from '../../../api/storyOverlay';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {ACTIVITY_ICONS, Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {Tappable} from '../../../components/Tappable';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useNow} from '../../../hooks/useTime';
import {cardSurface, colors, space} from '../../../theme';
import {LikeButton} from './LikeButton';
import {SendingState} from './SendingState';
import {StoryMenu} from './StoryMenu';
import {StoryPhoto} from './StoryPhoto';

const TALLEST_FRAME = 3 / 4;
const WIDEST_FRAME = 2;

function Byline({story}: {story: FeedStory}) {
  const {authorName, createdAt, stats} = story;
  const age = formatAge(useNow() - Date.parse(createdAt));
  return (
    <Inline gap="m" style={styles.byline}>
      <Avatar name={authorName} />
      <View style={styles.names}>
        <AppText variant="strong" numberOfLines={1}>
          {authorName}
        </AppText>
        <AppText variant="caption">
          {stats ? `${ACTIVITY_NAMES[stats.type]} · ${age}` : age}
        </AppText>
      </View>
      <StoryMenu story={story} />
    </Inline>
  );
}

export const StoryCard = memo(({story}: {story: FeedStory}) => {
  const navigation = useNavigation();
  const {units} = useAthlete();
  const {authorName, mediaKey, photo, caption, stats} = story;
  const aspectRatio = clamp(story.aspectRatio, TALLEST_FRAME, WIDEST_FRAME);
  return (
    <View role="article" style={styles.card}>
      <Byline story={story} />
      {story.isUnsent && <SendingState story={story} />}
      <Tappable
        aria-label={`Open the photo by ${authorName}`}
        onPress={() =>
          navigation.navigate('StoryPhoto', {authorName, mediaKey, photo})
        }
        style={[styles.frame, {aspectRatio}]}>
        <StoryPhoto story={story} size="feed" />
      </Tappable>
      <View style={[styles.below, story.isUnsent && styles.withoutLike]}>
        {stats && (
          <Inline style={styles.line}>
            <Icon name={ACTIVITY_ICONS[stats.type]} size={16} />
            <AppText variant="label" color="navy" fill>
              {describeWorkout(stats, units)}
            </AppText>
          </Inline>
        )}
        {!!caption && <AppText style={styles.line}>{caption}</AppText>}
        {!story.isUnsent && <LikeButton story={story} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: cardSurface,
  byline: {padding: space.s, paddingLeft: space.m},
  names: {flex: 1},
  frame: {backgroundColor: colors.row},
  below: {paddingHorizontal: space.m, paddingVertical: space.xs},
  withoutLike: {paddingBottom: space.m},
  line: {marginTop: space.s},
});
