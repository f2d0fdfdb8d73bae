import {useState} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {useDevice} from '../../../contexts/DeviceContext';
import type {ScreenProps} from '../../../navigation/routes';

export function PdfPreviewScreen({route}: ScreenProps<'PdfPreview'>) {
  const {title, file} = route.params;
  const {sharing, views} = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen
      fixed
      title={title}
      footer={
        <Button
          label="Share or print"
          icon="share-alt"
          onPress={() => sharing.shareFile(file)}
        />
      }>
      {hasFailed ? (
        <EmptyState
          icon="file-pdf"
          title="It cannot be shown here"
          message="Share it to open it in another app."
        />
      ) : (
        <views.Pdf uri={file.uri} onError={() => setHasFailed(true)} />
      )}
    </Screen>
  );
}
