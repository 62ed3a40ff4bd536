import { describeOnPlatform, setAndroidApiLevel } from '@test/platform-tests';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareService } from './share-service';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PIXEL_RATIO = 3;
const IMAGE = { fileName: 'tarot.png', view: {}, pixelWidth: 1080, pixelHeight: 1350 };

/** Writes the image's size in pixels as its content. iOS renders at the screen's scale. */
async function simulateCapture(_view, { width, height }) {
  const path = '/mock/cache/snapshot.png';
  const scale = Platform.OS === 'ios' ? PIXEL_RATIO : 1;
  new File(`file://${path}`).write(`${width * scale}x${height * scale}`);
  return Platform.OS === 'ios' ? path : `file://${path}`;
}

async function simulatePrint({ html }) {
  const file = new File('file:///mock/cache/print.pdf');
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

function shareCsv(text: string) {
  return shareService.shareFile({
    fileName: 'tarot.csv',
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(text),
  });
}

function readSharedFile() {
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  return { uri, mimeType, content: new File(uri).textSync() };
}

beforeEach(() => {
  jest.clearAllMocks();
  setAndroidApiLevel(29);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(PIXEL_RATIO);
  jest.mocked(captureRef).mockImplementation(simulateCapture);
  jest.mocked(printToFileAsync).mockImplementation(simulatePrint);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
});

test('shareFile shares the bytes as a file with the given name and type', async () => {
  await shareCsv('round,dealer');

  expect(readSharedFile()).toEqual({
    uri: 'file:///mock/cache/tarot.csv',
    mimeType: 'text/csv',
    content: 'round,dealer',
  });
});

test('shareFile overwrites an earlier file of the same name', async () => {
  await shareCsv('a longer first export');

  await shareCsv('second');

  expect(readSharedFile().content).toBe('second');
});

test('shareFile rejects when the share sheet fails to open', async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(shareCsv('round')).rejects.toThrow('Another share request');
});

test('sharePdf shares the printed document under the given name', async () => {
  await shareService.sharePdf('tarot.pdf', '<p>Scores</p>');

  expect(readSharedFile()).toEqual({
    uri: 'file:///mock/cache/tarot.pdf',
    mimeType: 'application/pdf',
    content: '<p>Scores</p>',
  });
});

test('sharePdf overwrites an earlier document of the same name', async () => {
  await shareService.sharePdf('tarot.pdf', 'first');

  await shareService.sharePdf('tarot.pdf', 'second');

  expect(readSharedFile().content).toBe('second');
});

test('shareImage shares a PNG of the requested size in pixels', async () => {
  await shareService.shareImage(IMAGE);

  expect(readSharedFile()).toEqual({
    uri: 'file:///mock/cache/tarot.png',
    mimeType: 'image/png',
    content: '1080x1350',
  });
});

test('saveImage adds the PNG to the photo library', async () => {
  expect(await shareService.saveImage(IMAGE)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///mock/cache/tarot.png');
});

test('saveImage requests write-only access and no granular permission', async () => {
  await shareService.saveImage(IMAGE);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('saveImage returns permissionDenied and saves nothing when granted is false', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await shareService.saveImage(IMAGE)).toBe('permissionDenied');
  expect(Asset.create).not.toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  test('saveImage requests no permission from API level 30', async () => {
    setAndroidApiLevel(30);

    expect(await shareService.saveImage(IMAGE)).toBe('saved');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
