import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { copyFile, exists, unlink } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { nativeFiles } from '../../src/native/nativeFiles';
import { nativeImageStore } from '../../src/native/nativeImageStore';
import { nativeSharing } from '../../src/native/nativeSharing';
import { nativeViewCapture } from '../../src/native/nativeViewCapture';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('a picked content:// document is returned as a local copy', async () => {
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'cards.csv', size: 12 },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///caches/1/cards.csv' },
  ]);

  expect(await nativeFiles.pickCsv()).toEqual({
    uri: 'file:///caches/1/cards.csv',
    name: 'cards.csv',
    mimeType: 'text/csv',
    byteCount: 12,
  });
});

test('a cancelled document picker gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFiles.pickCsv()).toBeNull();
});

test('a cancelled photo picker gives null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await nativeFiles.pickPhoto()).toBeNull();
});

test('a photo picker error is thrown, although the library resolves', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'no activity',
  });

  await expect(nativeFiles.pickPhoto()).rejects.toThrow('no activity');
});

test('a written file has an encoded URI in the caches directory', async () => {
  const { uri } = await nativeFiles.writeText('my vault.csv', 'text/csv', '');

  expect(uri).toMatch(/^file:\/\/\/caches\/.+\/my%20vault\.csv$/);
});

test('a captured view is copied to the directory that the share sheet can read', async () => {
  captureRef.mockResolvedValue('file:///external-cache/1.jpg');

  const { uri } = await nativeViewCapture.captureView({});

  expect(uri).toMatch(/^file:\/\/\/caches\/temporary\/.+\/foilworth\.jpg$/);
  expect(copyFile).toHaveBeenCalledWith(
    'file:///external-cache/1.jpg',
    uri.replace('file://', ''),
  );
});

test('dismissing the share sheet is not an error', async () => {
  await nativeSharing.shareFile({
    uri: 'file:///caches/1.jpg',
    mimeType: 'image/jpeg',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/1.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

test('a stored image is copied out of the caches directory', async () => {
  await nativeImageStore.save('key', { uri: 'file:///caches/my%20frame.jpg' });

  expect(copyFile).toHaveBeenCalledWith(
    'file:///caches/my frame.jpg',
    '/documents/images/key.jpg',
  );
});

test('removing a missing image does nothing', async () => {
  exists.mockResolvedValue(false);

  await nativeImageStore.remove('key');

  expect(unlink).not.toHaveBeenCalled();
});

test('clearing the store also removes temporary files', async () => {
  exists.mockResolvedValue(true);

  await nativeImageStore.clear();

  expect(unlink.mock.calls).toEqual([
    ['/documents/images'],
    ['/caches/temporary'],
  ]);
});
