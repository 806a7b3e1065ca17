import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import photoPicker from '../../src/Platform/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('returns the URI of the photo taken', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

  expect(await photoPicker.takePhoto()).toEqual(['file:///a.jpg']);
});

test('returns no URI when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.takePhoto()).toEqual([]);
});

test('limits the gallery to maxCount photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [] });

  await photoPicker.choosePhotos(3);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'picker_failed'],
])('errorCode %s rejects with code %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({
    code: expectedCode,
  });
});
