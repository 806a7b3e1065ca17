import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;

/** Whether the phone's text size is so large that text needs the whole width of its row. */
const useIsLargeText = () =>
  useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;

export default useIsLargeText;
