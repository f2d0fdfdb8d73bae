import {moveFile} from '@dr.pogodin/react-native-fs';
import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {CaptureView} from '../files';
import {newDownloadPath, pathOf, uriOf} from './folders';

const MIME_TYPES = {png: 'image/png', jpg: 'image/jpeg'};

export const captureView: CaptureView = async (view, options) => {
  const {name, format, widthPx, heightPx} = options;
  // The library takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const captured = await captureRef(view, {
    format,
    quality: 0.92,
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });

  const path = await newDownloadPath(name);
  await moveFile(pathOf(captured), path);
  return {
    uri: uriOf(path),
    name,
    mimeType: MIME_TYPES[format],
    sizeBytes: null,
  };
};
