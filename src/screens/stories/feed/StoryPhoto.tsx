import {getMedia, type PhotoSize} from '@stridekin/core/api/media';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FeedStory} from '../../../api/storyOverlay';
import {AppText} from '../../../components/AppText';
import {ContainedImage} from '../../../components/ContainedImage';
import {Icon} from '../../../components/Icon';
import {useDevice} from '../../../contexts/DeviceContext';
import {useIsOnline, useSession} from '../../../contexts/SessionContext';
import {space} from '../../../theme';

interface StoredPhotoProps {
  mediaKey: string;
  size: PhotoSize;
  label: string;
}

function StoredPhoto({mediaKey: key, size, label}: StoredPhotoProps) {
  const {ServerImage} = useDevice().views;
  const source = useSession().api.locate(getMedia, {
    params: {key},
    query: {size},
  });
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (isOnline) {
      setHasFailed(false);
    }
  }, [isOnline]);

  if (hasFailed) {
    return (
      <View style={styles.missing}>
        <Icon name="image" size={32} color="muted" />
        <AppText variant="caption" center>
          {isOnline
            ? 'This photo could not be loaded.'
            : 'This photo loads once you are online.'}
        </AppText>
      </View>
    );
  }
  return (
    <ServerImage {...source} label={label} onError={() => setHasFailed(true)} />
  );
}

interface StoryPhotoProps {
  story: Pick<FeedStory, 'mediaKey' | 'authorName' | 'photo'>;
  size: PhotoSize;
}

/** Fills its parent, uncropped, and tries again when the network returns. */
export function StoryPhoto({story, size}: StoryPhotoProps) {
  const label = `Photo by ${story.authorName}`;
  return story.photo ? (
    <ContainedImage url={story.photo.uri} label={label} />
  ) : (
    <StoredPhoto mediaKey={story.mediaKey} size={size} label={label} />
  );
}

const styles = StyleSheet.create({
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
});
