import { act, render } from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import { captureFrame } from '../../src/native/captureFrame';
import { nativeCamera } from '../../src/native/nativeCamera';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  VisionCamera: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.useFakeTimers();

function createPhotoOutput(width, height) {
  const calls = [];
  const recordCall = name => async () => {
    calls.push(name);
  };
  const scaledImage = {
    saveToFileAsync: recordCall('save'),
    dispose: recordCall('dispose scaled image'),
  };
  const image = {
    width,
    height,
    resizeAsync: jest.fn(async () => scaledImage),
    dispose: recordCall('dispose image'),
  };
  const photo = {
    toImageAsync: async () => image,
    dispose: recordCall('dispose photo'),
  };
  return { photoOutput: { capturePhoto: async () => photo }, image, calls };
}

function renderPreview(device) {
  useCameraDevice.mockReturnValue(device);
  const onError = jest.fn();
  render(
    <nativeCamera.Preview
      ref={null}
      isActive
      isTorchOn
      onReady={jest.fn()}
      onError={onError}
    />,
  );
  return { onError, getCameraProps: () => Camera.mock.lastCall[0] };
}

test.each([
  [3000, 4000, [1200, 1600]],
  [768, 1024, [768, 1024]],
])('a %i × %i frame is saved as %j', async (width, height, expectedSize) => {
  const { photoOutput, image } = createPhotoOutput(width, height);

  await captureFrame(photoOutput);

  expect(image.resizeAsync).toHaveBeenCalledWith(...expectedSize);
});

test('no image is disposed before the frame is saved', async () => {
  const { photoOutput, calls } = createPhotoOutput(768, 1024);

  await captureFrame(photoOutput);

  expect(calls).toEqual([
    'dispose photo',
    'save',
    'dispose scaled image',
    'dispose image',
  ]);
});

test('a camera restricted by policy counts as denied', async () => {
  VisionCamera.cameraPermissionStatus = 'restricted';

  expect(await nativeCamera.getPermission()).toBe('denied');
});

test('the torch mode is set only once the session runs', () => {
  const { getCameraProps } = renderPreview({ hasTorch: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe('on');
});

test('the torch mode is never set on a device without a torch', () => {
  const { getCameraProps } = renderPreview({ hasTorch: false });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('a phone with no back camera reports an error', () => {
  const { onError } = renderPreview(undefined);

  jest.runOnlyPendingTimers();

  expect(onError).toHaveBeenCalledTimes(1);
});
