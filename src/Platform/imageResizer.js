import ImageResizer from '@bam.tech/react-native-image-resizer';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null; // The cache directory.
const KEEP_METADATA = false;

/** `quality` is from 0 to 1. The library expects a percentage. */
const resizeImage = async (sourceUri, { maxEdge, quality }) => {
  const { uri, width, height } = await ImageResizer.createResizedImage(
    sourceUri,
    maxEdge,
    maxEdge,
    'JPEG',
    Math.round(quality * 100),
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height };
};

export default { resizeImage };
