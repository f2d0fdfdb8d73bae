import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {newId} from '../../tasks/newId';

const FILE_SCHEME = 'file://';
const KEPT_NAME = '/stridekin-kept/';

const KEPT_FOLDER = DocumentDirectoryPath + KEPT_NAME;

/** In the cache, the only private folder that Android's share sheet may read. */
export const DOWNLOADS_FOLDER = `${CachesDirectoryPath}/stridekin-downloads/`;

export function uriOf(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** iOS moves the app's folders at each update, so a stored address goes stale. */
export function pathOf(uri: string): string {
  const path = decodeURIComponent(uri.replace(FILE_SCHEME, ''));
  const [, insideKept] = path.split(KEPT_NAME);
  return insideKept ? KEPT_FOLDER + insideKept : path;
}

/** A folder of its own lets the file keep its name in the share sheet. */
export async function newDownloadPath(name: string): Promise<string> {
  const folder = DOWNLOADS_FOLDER + newId();
  await mkdir(folder);
  return `${folder}/${name.replace(/[/\\:*?"<>|%#]/g, '-')}`;
}

export async function newKeptPath(name: string): Promise<string> {
  await mkdir(KEPT_FOLDER);
  const extension = /\.\w+$/.exec(name)?.[0] ?? '';
  return KEPT_FOLDER + newId() + extension;
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
