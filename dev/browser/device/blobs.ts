import type {LocalFile} from '../../../src/device/files';

export function fileOfBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  return {uri, name, mimeType: blob.type, sizeBytes: blob.size};
}

export async function blobOfFile({uri}: LocalFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>,
): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file'}, options);
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = [...(input.files ?? [])];
      resolve(files.map(file => fileOfBlob(file, file.name)));
    };
    input.click();
  });
}

export async function saveToDownloads({uri, name}: LocalFile): Promise<void> {
  const link = document.createElement('a');
  Object.assign(link, {href: uri, download: name}).click();
}
