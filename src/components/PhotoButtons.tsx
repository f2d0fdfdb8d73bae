import {useDevice} from '../contexts/DeviceContext';
import type {LocalFile} from '../device/files';
import {Button} from './Button';
import {Inline} from './Inline';

export function PhotoButtons({onPick}: {onPick(photo: LocalFile): void}) {
  const {photos} = useDevice();

  async function pick(source: 'library' | 'camera') {
    const photo = await photos.pick(source);
    if (photo) {
      onPick(photo);
    }
  }

  return (
    <Inline>
      <Button
        fill
        kind="outline"
        icon="images"
        label="Library"
        onPress={() => pick('library')}
      />
      <Button
        fill
        kind="outline"
        icon="camera"
        label="Camera"
        onPress={() => pick('camera')}
      />
    </Inline>
  );
}
