import {getMedia, type PhotoSize} from '@stridekin/core/api/media';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FeedStory} from '../../../api/storyOverlay';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ContainedImage} from '../../../components/ContainedImage';
import {Icon} from '../../../components/Icon';
import {Spinner} from '../../../components/Loaded';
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
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  useEffect(() => {
    if (isOnline) {
      setState(before => (before === 'failed' ? 'loading' : before));
    }
  }, [isOnline]);
  // In the feed the frame holds the place, and a tap opens the photo anyway.
  const isAlone = size === 'full';

  if (state === 'failed') {
    return (
      <View style={styles.frame}>
        <Icon name="image" size={32} color="muted" />
        <AppText variant="caption" center>
          {isOnline
            ? 'This photo could not be loaded.'
            : 'This photo loads once you are online.'}
        </AppText>
        {isAlone && (
          <Button label="Try again" onPress={() => setState('loading')} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {isAlone && state === 'loading' && <Spinner />}
      <ServerImage
        {...source}
        label={label}
        onLoad={() => setState('shown')}
        onError={() => setState('failed')}
      />
    </View>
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
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
});
