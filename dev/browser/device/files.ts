import type {CaptureView, Files} from '../../../src/device/files';
import type {Simulator} from '../simulator/Simulator';
import {blobOfFile, chooseFiles, fileOfBlob} from './blobs';
import {requireNetwork} from './network';

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

export function browserFiles(simulator: Simulator): Files {
  const downloads: string[] = [];
  return {
    pick: () => chooseFiles({multiple: true}),
    remove: async ({uri}) => URL.revokeObjectURL(uri),
    clearDownloads: async () => downloads.forEach(URL.revokeObjectURL),

    // A data URL holds the bytes, so it survives a reload along with its record.
    keep: async file => ({
      ...file,
      uri: await toDataUrl(await blobOfFile(file)),
    }),

    async download({url, headers, name}) {
      requireNetwork(simulator);
      const response = await fetch(url, {headers});
      if (!response.ok) {
        return {ok: false, status: response.status};
      }
      const file = fileOfBlob(await response.blob(), name);
      downloads.push(file.uri);
      return {ok: true, file};
    },

    async toFormData(file) {
      const form = new FormData();
      form.append('file', await blobOfFile(file), file.name);
      return form;
    },
  };
}

export const captureView: CaptureView = async (view, options) => {
  const {default: html2canvas} = await import('html2canvas-pro');
  const element = view.current as unknown as HTMLElement;
  const drawn = await html2canvas(element, {
    backgroundColor: null,
    logging: false,
    scale: options.widthPx / element.getBoundingClientRect().width,
  });
  const canvas = new OffscreenCanvas(options.widthPx, options.heightPx);
  canvas.getContext('2d')?.drawImage(drawn, 0, 0);
  const type = options.format === 'png' ? 'image/png' : 'image/jpeg';
  return fileOfBlob(await canvas.convertToBlob({type}), options.name);
};
