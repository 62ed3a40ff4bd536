import type { View } from 'react-native';

export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A PNG of a view that is on screen. */
export interface ViewImage {
  fileName: string;
  view: View;
  pixelWidth: number;
  pixelHeight: number;
}

/** Each method rejects on failure. The share sheet does not report a cancellation. */
export interface ShareService {
  shareFile: (file: OutgoingFile) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  shareImage: (image: ViewImage) => Promise<void>;
  saveImage: (image: ViewImage) => Promise<'saved' | 'permissionDenied'>;
}
