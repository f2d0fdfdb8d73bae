import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWorkout} from '../../api/workouts';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useDevice} from '../../contexts/DeviceContext';
import {useNotice} from '../../contexts/NoticeContext';
import type {ScreenProps} from '../../navigation/routes';
import {rowSurface, space} from '../../theme';
import {CardPreview, type CardCamera} from './CardPreview';
import type {Design} from './design';
import {MERGE_PROMPTS} from './mergePrompts';
import {isOverlay} from './templates';

function Overlay({workoutId, design}: {workoutId: string; design: Design}) {
  const {photos} = useDevice();
  const showNotice = useNotice();
  const camera = useRef<CardCamera>(null);
  const template = isOverlay(design.template) ? design.template : 'headline';

  async function save() {
    if (camera.current) {
      await photos.saveToLibrary(await camera.current.capture());
      showNotice('Saved to your photos.');
    }
  }

  return (
    <Loaded query={useWorkout(workoutId)} part="The workout">
      {routed => (
        <>
          <View style={styles.preview}>
            <CardPreview
              ref={camera}
              routed={routed}
              design={{...design, template, photo: undefined}}
            />
          </View>
          <Button icon="download" label="Save the overlay" onPress={save} />
        </>
      )}
    </Loaded>
  );
}

function Prompt({name, text}: {name: string; text: string}) {
  const {sharing} = useDevice();
  const showNotice = useNotice();

  async function copy() {
    await sharing.copyText(text);
    showNotice('Prompt copied.');
  }

  return (
    <View style={styles.prompt}>
      <Inline>
        <AppText variant="strong" fill>
          {name}
        </AppText>
        <IconButton icon="copy" label={`Copy ${name}`} onPress={copy} />
      </Inline>
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

export function MergeGuideScreen({
  route,
  navigation,
}: ScreenProps<'MergeGuide'>) {
  return (
    <Screen title="Merge photos yourself">
      <AppText>
        Blend your photos and stats into one picture with an AI tool that you
        already use. Stridekin neither makes nor sells AI pictures.
      </AppText>
      <Card title="1. Save your overlay">
        <AppText variant="caption">
          It holds your stats and route on a transparent background.
        </AppText>
        {route.params ? (
          <Overlay {...route.params} />
        ) : (
          <Button
            kind="outline"
            label="Pick a workout"
            onPress={navigation.goBack}
          />
        )}
      </Card>
      <Card title="2. Attach it with your photos">
        <AppText variant="caption">
          Open any AI tool that edits pictures. Attach a photo of you, then one
          of the scenery, then the overlay.
        </AppText>
        <Banner
          icon="user-shield"
          message="That tool’s own terms apply to what you upload. Leave out photos of your home, and ask anyone who is in them."
        />
      </Card>
      <Card title="3. Paste a prompt">
        {MERGE_PROMPTS.map(prompt => (
          <Prompt key={prompt.name} {...prompt} />
        ))}
      </Card>
      <Card title="4. Check the numbers">
        <AppText variant="caption">
          AI tools sometimes redraw digits. If yours did, ask for the picture
          without the overlay, and choose it under Photo overlay in Share
          Studio.
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {aspectRatio: 4 / 3},
  prompt: {...rowSurface, padding: space.m, paddingTop: 0},
});
