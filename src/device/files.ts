import type {RefObject} from 'react';
import type {View} from 'react-native';

/** A file on this device. `uri` also serves as an `<Image>` source. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

export type DownloadResult =
  {ok: true; file: LocalFile} | {ok: false; status: number};

export interface Files {
  /** The system's file picker. Empty when the athlete backs out. */
  pick(): Promise<LocalFile[]>;
  /** Copies a temporary file to where it survives a restart. */
  keep(file: LocalFile): Promise<LocalFile>;
  remove(file: LocalFile): Promise<void>;
  /** Removes every downloaded file. */
  clearDownloads(): Promise<void>;
  /** Streams into a temporary file. Rejects when there is no connection. */
  download(download: Download): Promise<DownloadResult>;
  /** A multipart body with the file as its part `file`. */
  toFormData(file: LocalFile): Promise<FormData>;
}

export interface Photos {
  /** A JPEG, PNG or WebP; null when the athlete backs out. */
  pick(source: 'library' | 'camera'): Promise<LocalFile | null>;
  saveToLibrary(image: LocalFile): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet. Backing out is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface CaptureOptions {
  name: string;
  format: 'png' | 'jpg';
  widthPx: number;
  heightPx: number;
}

export type CaptureView = (
  view: RefObject<View | null>,
  options: CaptureOptions,
) => Promise<LocalFile>;
