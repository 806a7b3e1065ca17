import ImageResizer from '@bam.tech/react-native-image-resizer';
import imageResizer from '../../src/Platform/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///resized.jpg',
    path: '/resized.jpg',
    width: 1600,
    height: 1200,
  })),
}));

const resizePhoto = () =>
  imageResizer.resizeImage('file:///a.heic', { maxEdge: 1600, quality: 0.8 });

const getLastArguments = () => ImageResizer.createResizedImage.mock.lastCall;

test('requests a JPEG within maxEdge, with the quality as a percentage', async () => {
  await resizePhoto();

  expect(getLastArguments().slice(1, 5)).toEqual([1600, 1600, 'JPEG', 80]);
});

test('never enlarges a small photo', async () => {
  await resizePhoto();

  expect(getLastArguments().at(-1)).toMatchObject({ onlyScaleDown: true });
});

test("returns the resized file's URI and size", async () => {
  expect(await resizePhoto()).toEqual({
    uri: 'file:///resized.jpg',
    width: 1600,
    height: 1200,
  });
});
