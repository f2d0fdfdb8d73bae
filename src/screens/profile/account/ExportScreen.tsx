import {exportAccount, exportFileName} from '@stridekin/core/api/personalData';
import {plural} from '@stridekin/core/text';
import {useState} from 'react';
import {useDownload} from '../../../api/useDownload';
import {useSyncState} from '../../../api/useSyncState';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NeedsConnection} from '../../../components/NeedsConnection';
import {Screen} from '../../../components/Screen';
import {useDevice} from '../../../contexts/DeviceContext';
import type {LocalFile} from '../../../device/files';
import {useToday} from '../../../hooks/useTime';
import {Points} from '../../coach/Points';

const CONTENTS = [
  'Every workout in a spreadsheet (CSV), locked history too',
  'Each route as a GPX file, which other apps import',
  'Your photos',
  'All your records as JSON: plans, check-ins, coach chat, circle, stories and events',
];

export function ExportScreen() {
  const download = useDownload();
  const {sharing} = useDevice();
  const today = useToday();
  const {waiting, parked} = useSyncState();
  const [file, setFile] = useState<LocalFile>();
  const unsyncedCount = waiting.length + parked.length;

  const prepare = async () =>
    setFile(await download(exportAccount, {}, exportFileName(today)));

  const footer = file ? (
    <>
      <Banner tone="good" message="Your export is ready." />
      <Button
        label="Save or share"
        icon="share-alt"
        onPress={() => sharing.shareFile(file)}
      />
    </>
  ) : (
    <Button label="Prepare my export" icon="download" onPress={prepare} />
  );

  return (
    <Screen title="Export your data" footer={footer}>
      {!file && <NeedsConnection to="prepare your export" />}
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          message={`The export leaves out ${plural(unsyncedCount, 'change')} that this phone has not synced yet.`}
        />
      )}
      <Card title="One ZIP file with">
        <Points items={CONTENTS} />
      </Card>
      <AppText variant="caption">
        It holds your exact routes, so take care where you send it. Years of
        training can take a few minutes: keep the app open.
      </AppText>
    </Screen>
  );
}
