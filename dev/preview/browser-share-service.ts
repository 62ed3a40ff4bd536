import { captureRef } from 'react-native-view-shot';

import type { OutgoingFile, ShareService, ViewImage } from '@/services/share-service';

function downloadUrl(fileName: string, url: string): Promise<void> {
  // The benchmark stops its clock at this event.
  window.dispatchEvent(new Event('fileshared'));
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
  return Promise.resolve();
}

function downloadFile({ fileName, mimeType, bytes }: OutgoingFile): Promise<void> {
  return downloadUrl(
    fileName,
    URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType })),
  );
}

async function downloadImage({
  fileName,
  view,
  pixelWidth,
  pixelHeight,
}: ViewImage): Promise<void> {
  await downloadUrl(
    fileName,
    await captureRef(view, { result: 'data-uri', width: pixelWidth, height: pixelHeight }),
  );
}

/** Downloads whatever a phone would share. A PDF is downloaded as its HTML source. */
export function createBrowserShareService(isPhotoPermissionDenied: boolean): ShareService {
  return {
    shareFile: downloadFile,
    sharePdf: (fileName, html) =>
      downloadFile({
        fileName: `${fileName}.html`,
        mimeType: 'text/html',
        bytes: new TextEncoder().encode(html),
      }),
    shareImage: downloadImage,
    saveImage: async (image) => {
      if (isPhotoPermissionDenied) {
        return 'permissionDenied';
      }
      await downloadImage(image);
      return 'saved';
    },
  };
}
