import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { fileService } from './file-service';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

/** The picker copies the document to the cache. The asset's `size` is optional, so it is omitted. */
function setPickedDocument(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'scores.csv');
  file.write(bytes);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: file.name }] });
}

test('pickFile returns null when the picker is cancelled', async () => {
  expect(await fileService.pickFile()).toBeNull();
});

test('pickFile accepts every MIME type', async () => {
  await fileService.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*' });
});

test('byteCount is the size of the picked file', async () => {
  setPickedDocument(Uint8Array.of(1, 2, 3));

  expect(await fileService.pickFile()).toMatchObject({ byteCount: 3 });
});

test('readBytes returns the content of the picked file', async () => {
  setPickedDocument(Uint8Array.of(1, 2, 3));

  const file = await fileService.pickFile();

  expect(await file.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});
