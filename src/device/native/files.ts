import {copyFile, downloadFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {MINUTE_MS} from '@stridekin/core/clock';
import type {Files, LocalFile} from '../files';
import {
  DOWNLOADS_FOLDER,
  newDownloadPath,
  newKeptPath,
  pathOf,
  removeIfPresent,
  uriOf,
} from './folders';

/** React Native's FormData streams a part from its address; a browser's cannot. */
interface TakesFileAddresses {
  append(name: string, part: unknown): void;
}

/** The picker lends a file only briefly, and it may be in a cloud drive. */
async function localCopyOf(picked: DocumentPickerResponse): Promise<LocalFile> {
  const name = picked.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return {
    uri: copy.localUri,
    name,
    mimeType: picked.type ?? 'application/octet-stream',
    sizeBytes: picked.size,
  };
}

export const files: Files = {
  async pick() {
    try {
      const picked = await pick({allowMultiSelection: true});
      return await Promise.all(picked.map(localCopyOf));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },

  async keep(file) {
    const path = await newKeptPath(file.name);
    await copyFile(pathOf(file.uri), path);
    return {...file, uri: uriOf(path)};
  },

  remove: file => removeIfPresent(pathOf(file.uri)),

  clearDownloads: () => removeIfPresent(DOWNLOADS_FOLDER),

  async download({url, headers, name, mimeType}) {
    const path = await newDownloadPath(name);
    const {statusCode, bytesWritten} = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      readTimeout: MINUTE_MS,
    }).promise;
    if (statusCode !== 200) {
      return {ok: false, status: statusCode};
    }
    return {
      ok: true,
      file: {uri: uriOf(path), name, mimeType, sizeBytes: bytesWritten},
    };
  },

  async toFormData({uri, name, mimeType}) {
    const form: FormData & TakesFileAddresses = new FormData();
    form.append('file', {uri: uriOf(pathOf(uri)), name, type: mimeType});
    return form;
  },
};
