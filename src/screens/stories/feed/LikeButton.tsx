import type {Story} from '@stridekin/core/api/stories';
import {plural} from '@stridekin/core/text';
import {StyleSheet} from 'react-native';
import {saveLike} from '../../../api/storyWrites';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {Tappable} from '../../../components/Tappable';
import {useSession} from '../../../contexts/SessionContext';
import {space, TOUCH_SIZE} from '../../../theme';

export function LikeButton({story}: {story: Story}) {
  const {outbox} = useSession();
  const {liked, likeCount} = story;
  return (
    <Inline style={styles.line}>
      <Tappable
        onPress={() => saveLike(outbox, story, !liked)}
        style={styles.button}>
        <Icon name="heart" size={20} color={liked ? 'orange' : 'outline'} />
        <AppText variant="label" color={liked ? 'rust' : 'muted'}>
          {liked ? 'Liked' : 'Like'}
        </AppText>
      </Tappable>
      {likeCount > 0 && (
        <AppText variant="caption">{plural(likeCount, 'like')}</AppText>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: {justifyContent: 'space-between'},
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xl,
    gap: space.s,
  },
});
