import {Screen} from '../../../components/Screen';
import type {ScreenProps} from '../../../navigation/routes';
import {StoryPhoto} from './StoryPhoto';

export function PhotoScreen({route: {params}}: ScreenProps<'StoryPhoto'>) {
  return (
    <Screen fixed title={params.authorName}>
      <StoryPhoto story={params} size="full" />
    </Screen>
  );
}
