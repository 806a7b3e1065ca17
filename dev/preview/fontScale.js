import { Dimensions } from 'react-native';

let fontScale = 1;

// A browser always reports a `fontScale` of 1. This listener runs before those of the components.
Dimensions.addEventListener('change', ({ window: windowMetrics }) => {
  windowMetrics.fontScale = fontScale;
});

/** Changes the `fontScale` that `useWindowDimensions` reports. It does not resize any text. */
export const setFontScale = newFontScale => {
  fontScale = newFontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
};
