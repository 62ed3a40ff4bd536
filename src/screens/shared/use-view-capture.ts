import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { ImageSource } from '@/state/sharing';

const IMAGE_PIXEL_WIDTH = 1080;

interface ViewCapture {
  /** For the view to capture, which must have an opaque background. */
  captureProps: {
    ref: RefObject<View | null>;
    collapsable: false;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  getImageSource: () => ImageSource;
}

export function useViewCapture(): ViewCapture {
  const viewRef = useRef<View>(null);
  const aspectRatioRef = useRef(1);
  return {
    captureProps: {
      ref: viewRef,
      collapsable: false,
      onLayout: ({ nativeEvent: { layout } }) => {
        aspectRatioRef.current = layout.width / layout.height;
      },
    },
    getImageSource: () => {
      if (!viewRef.current) {
        throw new Error('getImageSource requires a mounted view with captureProps');
      }
      return {
        view: viewRef.current,
        pixelWidth: IMAGE_PIXEL_WIDTH,
        pixelHeight: Math.round(IMAGE_PIXEL_WIDTH / aspectRatioRef.current),
      };
    },
  };
}
