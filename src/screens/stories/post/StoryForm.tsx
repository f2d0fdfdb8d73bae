import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {CAPTION_LIMIT, newStorySchema} from '@stridekin/core/api/stories';
import {countCharacters} from '@stridekin/core/text';
import {describeWorkout} from '@stridekin/core/workout/figures';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {saveStory} from '../../../api/storyWrites';
import {Button} from '../../../components/Button';
import {FormText} from '../../../components/forms/TextField';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {useKeptField} from '../../../components/forms/useKeptField';
import {Screen} from '../../../components/Screen';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useSession} from '../../../contexts/SessionContext';
import type {LocalFile} from '../../../device/files';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {newId} from '../../../tasks/newId';
import {CardPreview, type CardCamera} from '../../studio/CardPreview';
import {FIRST_DESIGN} from '../../studio/design';
import {PhotoField} from './PhotoField';
import {useCommunityRules} from './useCommunityRules';

const captionSchema = newStorySchema.pick({caption: true});

function linkTo(routed?: RoutedWorkout) {
  if (!routed) {
    return {workoutId: null, stats: null};
  }
  const {id, type, distanceM, movingS} = routed.workout;
  return {workoutId: id, stats: {type, distanceM, movingS}};
}

interface StoryFormProps {
  routed?: RoutedWorkout;
  firstPhoto?: LocalFile;
}

export function StoryForm({routed, firstPhoto}: StoryFormProps) {
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {units} = useAthlete();
  const rules = useCommunityRules();
  const card = useRef<CardCamera>(null);
  const [id] = useState(newId);
  const [photo, setPhoto] = useState(firstPhoto);
  const [showsStats, setShowsStats] = useState(true);
  const {control, handleSubmit, watch, formState} = useForm({
    resolver: zodResolver(captionSchema),
    defaultValues: {caption: ''},
    mode: 'onChange',
  });
  const length = countCharacters(watch('caption') ?? '');
  const forgetCaption = useKeptField(
    control,
    'caption',
    `caption/${routed?.workout.id ?? ''}`,
  );
  const allowLeaving = useLeaveGuard(
    length > 0 || photo !== firstPhoto,
    forgetCaption,
  );
  const lacksPhoto = formState.isSubmitted && !photo && !routed;

  async function post({caption}: {caption: string}) {
    const picture = photo ?? (await card.current?.capture());
    if (picture && (await rules.areAccepted())) {
      const link = linkTo(showsStats ? routed : undefined);
      await saveStory(outbox, {id, caption, ...link}, picture);
      allowLeaving();
      navigation.navigate('Tabs', {screen: 'Stories'}, {pop: true});
    }
  }

  return (
    <Screen
      title="New story"
      subtitle="For your circle and followers"
      footer={<Button label="Post" onPress={handleSubmit(post)} />}>
      <PhotoField
        photo={photo}
        onChange={setPhoto}
        error={lacksPhoto ? 'Choose a photo for your story.' : undefined}
        card={
          routed && (
            <CardPreview ref={card} routed={routed} design={FIRST_DESIGN} />
          )
        }
      />
      <FormText
        multiline
        control={control}
        name="caption"
        label="Caption"
        placeholder="How did it go?"
        aside={`${length} / ${CAPTION_LIMIT}`}
      />
      {routed && (
        <ToggleRow
          title="Stats under the photo"
          detail={describeWorkout(routed.workout, units)}
          value={showsStats}
          onChange={setShowsStats}
        />
      )}
      <Button kind="quiet" label="Community rules" onPress={rules.show} />
    </Screen>
  );
}
