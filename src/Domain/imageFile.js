const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

const hasMarkerAt = (bytes, offset, marker) =>
  bytes[offset] === MARKER_PREFIX && bytes[offset + 1] === marker;

// Skips the header segments, because an EXIF thumbnail has an end marker of its own.
const findScanOffset = bytes => {
  let offset = 2;
  while (
    bytes[offset] === MARKER_PREFIX &&
    bytes[offset + 1] !== START_OF_SCAN &&
    offset + 3 < bytes.length
  ) {
    const isFillByte = bytes[offset + 1] === MARKER_PREFIX;
    const segmentLength = bytes[offset + 2] * 256 + bytes[offset + 3];
    offset += isFillByte ? 1 : 2 + segmentLength;
  }
  return offset;
};

// Some cameras append data to the image, so the marker is not always the last two bytes.
const hasEndMarker = bytes => {
  const scanOffset = findScanOffset(bytes);
  for (let offset = bytes.length - 2; offset >= scanOffset; offset -= 1) {
    if (hasMarkerAt(bytes, offset, END_OF_IMAGE)) {
      return true;
    }
  }
  return false;
};

/**
 * Detects an empty file or a JPEG that ends early. The platforms' decoders accept such a JPEG and
 * fill in the missing part, so resizing would hide the damage.
 */
export const isImageFileTruncated = bytes =>
  bytes.length === 0 ||
  (hasMarkerAt(bytes, 0, START_OF_IMAGE) && !hasEndMarker(bytes));
