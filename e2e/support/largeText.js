import { exposeNativeProps } from './nativeProps';

const FONT_SCALE = 2;

const scaleRenderedText = fontScale => {
  const sizes = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] span'),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, cssText: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    if (window.getNativeProp(element, 'allowFontScaling') !== false) {
      const maxScale = window.getNativeProp(element, 'maxFontSizeMultiplier');
      const scale = Math.min(fontScale, maxScale ?? fontScale);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }
  return () => {
    for (const { element, cssText } of sizes) {
      element.style.cssText = cssText;
    }
  };
};

const setFontScale = (page, fontScale) =>
  page.evaluate(async scale => {
    window.setFontScale(scale);
    await new Promise(requestAnimationFrame);
  }, fontScale);

/** Runs `operation` with the layout and the rendered text scaled as a phone's 200% setting would scale them. */
export const runWithLargeText = async (page, operation) => {
  await exposeNativeProps(page);
  await setFontScale(page, FONT_SCALE);
  const restoreHandle = await page.evaluateHandle(
    scaleRenderedText,
    FONT_SCALE,
  );
  await operation();
  await restoreHandle.evaluate(restoreText => restoreText());
  await setFontScale(page, 1);
};
