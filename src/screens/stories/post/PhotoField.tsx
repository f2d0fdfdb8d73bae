import {PHOTO_LIMIT_MB} from '@stridekin/core/api/media';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ContainedImage} from '../../../components/ContainedImage';
import {Field} from '../../../components/forms/Field';
import {Icon} from '../../../components/Icon';
import {PhotoButtons} from '../../../components/PhotoButtons';
import type {LocalFile} from '../../../device/files';
import {Failure} from '../../../tasks/Failure';
import {rowSurface, space} from '../../../theme';

const LIMIT_BYTES = PHOTO_LIMIT_MB * 1024 * 1024;

interface PhotoFieldProps {
  photo?: LocalFile;
  onChange(photo?: LocalFile): void;
  /** The workout's card, which is posted when no photo is chosen. */
  card?: ReactNode;
  error?: string;
}

export function PhotoField({photo, onChange, card, error}: PhotoFieldProps) {
  function choose(picked: LocalFile) {
    if ((picked.sizeBytes ?? 0) > LIMIT_BYTES) {
      throw new Failure(`Choose a photo of up to ${PHOTO_LIMIT_MB} MB.`);
    }
    onChange(picked);
  }

  const picture = photo ? (
    <ContainedImage url={photo.uri} label="Your photo" />
  ) : (
    card
  );
  return (
    <>
      <Field label="Photo" error={error}>
        {picture ? (
          <View style={styles.frame}>{picture}</View>
        ) : (
          <View style={styles.blank}>
            <Icon name="image" size={32} />
            <AppText variant="caption" center>
              Up to {PHOTO_LIMIT_MB} MB. We remove the location data.
            </AppText>
          </View>
        )}
      </Field>
      <PhotoButtons onPick={choose} />
      {photo && card && (
        <Button
          kind="quiet"
          label="Use the workout’s card"
          onPress={() => onChange(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {...rowSurface, aspectRatio: 3 / 2, overflow: 'hidden'},
  blank: {...rowSurface, alignItems: 'center', padding: space.xl, gap: space.s},
});
