import {FILE_OUTCOMES, type FileOutcome} from '@stridekin/core/api/imports';
import {useState} from 'react';
import {useZipFiles} from '../../api/imports';
import {Chips} from '../../components/Chips';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {ImportRow} from './ImportRow';
import {STATUS_PILLS} from './importWording';

const FILTERS = [
  {value: undefined, label: 'All'},
  ...FILE_OUTCOMES.map(value => ({value, label: STATUS_PILLS[value].label})),
];

export function ZipFilesScreen({route}: ScreenProps<'ZipFiles'>) {
  const {zipId, fileName} = route.params;
  const [status, setStatus] = useState<FileOutcome>();
  return (
    <Screen title="Imported history" subtitle={fileName} fixed>
      <PagedList
        list={useZipFiles(zipId, status)}
        renderRow={arrival => <ImportRow arrival={arrival} />}
        header={
          <Chips
            label="Show"
            scroll
            options={FILTERS}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{
          icon: 'file-archive',
          title: 'No files to show',
          message: status
            ? 'None of its files ended this way. Choose All to see the others.'
            : 'No FIT, TCX or GPX workout has been found in this ZIP.',
        }}
      />
    </Screen>
  );
}
