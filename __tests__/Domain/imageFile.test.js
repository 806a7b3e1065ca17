import { SAMPLE_PHOTO_BYTES } from '../../dev/fakes/fakePhotoPicker';
import { isImageFileTruncated } from '../../src/Domain/imageFile';

const EXIF_SEGMENT_WITH_THUMBNAIL = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

const insertHeaderBytes = headerBytes =>
  Uint8Array.from([
    ...SAMPLE_PHOTO_BYTES.subarray(0, 2),
    ...headerBytes,
    ...SAMPLE_PHOTO_BYTES.subarray(2),
  ]);

test.each([
  ['an empty file', new Uint8Array()],
  ['a JPEG that ends in its header', SAMPLE_PHOTO_BYTES.subarray(0, 23)],
  ['a JPEG that ends in its image data', SAMPLE_PHOTO_BYTES.subarray(0, -100)],
  [
    'a partial JPEG whose thumbnail is complete',
    insertHeaderBytes(EXIF_SEGMENT_WITH_THUMBNAIL).subarray(0, -100),
  ],
])('%s is truncated', (_name, bytes) => {
  expect(isImageFileTruncated(bytes)).toBe(true);
});

test.each([
  ['a complete JPEG', SAMPLE_PHOTO_BYTES],
  ['a JPEG with a thumbnail', insertHeaderBytes(EXIF_SEGMENT_WITH_THUMBNAIL)],
  ['a JPEG with fill bytes', insertHeaderBytes([0xff, 0xff])],
  [
    'a JPEG with appended data',
    Uint8Array.from([...SAMPLE_PHOTO_BYTES, 1, 2, 3]),
  ],
  ['a file of another format', Uint8Array.from(PNG_SIGNATURE)],
])('%s is not truncated', (_name, bytes) => {
  expect(isImageFileTruncated(bytes)).toBe(false);
});
