import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { OutgoingFile, ShareService, ViewImage } from '@/services/share-service';

const ANDROID_11_API_LEVEL = 30;
/** In points. iOS ignores the document's @page margin and reads `margins`. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** The receiving app shows the file's name, and iOS takes the type from its extension. */
async function moveToCache(uri: string, fileName: string): Promise<File> {
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

async function captureImage({ view, pixelWidth, pixelHeight, fileName }: ViewImage): Promise<File> {
  const isIos = Platform.OS === 'ios';
  // On iOS view-shot takes a size in points and returns a path; on Android, pixels and a URI.
  const scale = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format: 'png',
    width: pixelWidth / scale,
    height: pixelHeight / scale,
  });
  return moveToCache(isIos ? `file://${location}` : location, fileName);
}

async function shareFile({ fileName, mimeType, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function requestPhotoWritePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

export const shareService: ShareService = {
  shareFile,

  sharePdf: async (fileName, html) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = await moveToCache(uri, fileName);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  shareImage: async (image) => {
    const file = await captureImage(image);
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  saveImage: async (image) => {
    if (!(await requestPhotoWritePermission())) {
      return 'permissionDenied';
    }
    const file = await captureImage(image);
    await Asset.create(file.uri);
    return 'saved';
  },
};
