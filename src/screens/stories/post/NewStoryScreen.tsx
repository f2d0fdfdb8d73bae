import type {ScreenProps} from '../../../navigation/routes';
import {WithOpenWorkout} from '../../studio/WithOpenWorkout';
import {StoryForm} from './StoryForm';

export function NewStoryScreen({route}: ScreenProps<'NewStory'>) {
  const {workoutId, photo} = route.params ?? {};
  if (!workoutId) {
    return <StoryForm firstPhoto={photo} />;
  }
  return (
    <WithOpenWorkout id={workoutId} title="New story">
      {routed => <StoryForm routed={routed} firstPhoto={photo} />}
    </WithOpenWorkout>
  );
}
