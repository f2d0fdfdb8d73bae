import {plural} from '@stridekin/core/text';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Inline} from '../../components/Inline';
import {Meter} from '../../components/Meter';
import {useDevice} from '../../contexts/DeviceContext';
import {useSession} from '../../contexts/SessionContext';
import {useObservable} from '../../hooks/useObservable';
import {
  createFileUploads,
  type UploadState,
} from '../../tasks/imports/FileUploads';

function Sending({queue, sentShare}: UploadState) {
  const [file, ...waiting] = queue;
  if (!file) {
    return null;
  }
  const doing = `${sentShare < 1 ? 'Sending' : 'Reading'} ${file.name}`;
  const then = waiting.length > 0 ? `, then ${waiting.length} more` : '';
  return (
    <>
      <Meter label={doing} share={sentShare} />
      <AppText variant="caption" color="text" aria-live="polite">
        {doing}
        {then}. Keep Stridekin open.
      </AppText>
    </>
  );
}

export function FilesCard() {
  const {files} = useDevice();
  const uploads = useSession().task(createFileUploads);
  const state = useObservable(uploads.state);
  const [failure, ...otherFailures] = state.unsent;
  const others =
    otherFailures.length > 0
      ? `and ${plural(otherFailures.length, 'other file')} were`
      : 'was';

  return (
    <Card title="Import files">
      <AppText variant="caption">
        FIT, TCX or GPX from any watch or app, or your whole history as the ZIP
        that Strava or Garmin gives you.
      </AppText>
      <Sending {...state} />
      {failure && (
        <>
          <Banner
            tone="problem"
            title={`${failure.file.name} ${others} not sent`}
            message={failure.problem}
          />
          <Inline>
            <Button
              label="Send again"
              kind="outline"
              fill
              onPress={uploads.retry}
            />
            <Button
              label="Dismiss"
              kind="quiet"
              fill
              onPress={uploads.dismiss}
            />
          </Inline>
        </>
      )}
      <Button
        label="Choose files"
        icon="file-upload"
        onPress={async () => uploads.add(await files.pick())}
      />
    </Card>
  );
}
