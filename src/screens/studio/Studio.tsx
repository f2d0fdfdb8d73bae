import {useNavigation} from '@react-navigation/native';
import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Inline} from '../../components/Inline';
import {Screen, ScrollBody} from '../../components/Screen';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotice} from '../../contexts/NoticeContext';
import type {LocalFile} from '../../device/files';
import {Failure} from '../../tasks/Failure';
import {space} from '../../theme';
import {CardPreview, type CardCamera} from './CardPreview';
import {FIRST_DESIGN} from './design';
import {DesignControls} from './DesignControls';
import {GuideRow} from './GuideRow';
import {isOverlay} from './templates';

export function Studio({routed}: {routed: RoutedWorkout}) {
  const navigation = useNavigation();
  const {photos, sharing} = useDevice();
  const showNotice = useNotice();
  const camera = useRef<CardCamera>(null);
  const [design, setDesign] = useState(FIRST_DESIGN);
  const workoutId = routed.workout.id;

  const withImage = (send: (image: LocalFile) => unknown) => async () => {
    if (isOverlay(design.template) && !design.photo) {
      throw new Failure('Choose a photo to go under the overlay first.');
    }
    if (camera.current) {
      await send(await camera.current.capture());
    }
  };

  const save = withImage(async image => {
    await photos.saveToLibrary(image);
    showNotice('Saved to your photos.');
  });
  const share = withImage(sharing.shareFile);
  const post = withImage(photo =>
    navigation.navigate('NewStory', {workoutId, photo}),
  );

  return (
    <Screen
      fixed
      title="Share Studio"
      footer={
        <Inline>
          <Button fill kind="outline" label="Save" onPress={save} />
          <Button
            fill
            kind="outline"
            label="Post"
            spokenLabel="Post as story"
            onPress={post}
          />
          <Button fill label="Share" onPress={share} />
        </Inline>
      }>
      <View style={styles.preview}>
        <CardPreview ref={camera} routed={routed} design={design} />
      </View>
      <View style={styles.controls}>
        <ScrollBody>
          <DesignControls
            routed={routed}
            design={design}
            onChange={changes => setDesign(last => ({...last, ...changes}))}
          />
          <GuideRow card={{workoutId, design}} />
        </ScrollBody>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1, marginHorizontal: space.l, marginBottom: space.s},
  controls: {flex: 1},
});
