/**
 * Defines `window.getNativeProp(element, name)` in the page. React Native for Web drops props
 * that only phones use, such as `hitSlop`, so this reads them from the element's components.
 */
export const exposeNativeProps = page =>
  page.evaluate(() => {
    window.getNativeProp = (element, name) => {
      const key = Object.keys(element).find(k => k.startsWith('__reactFiber'));
      let fiber = element[key]?.return;
      while (fiber && typeof fiber.type !== 'string') {
        if (fiber.memoizedProps?.[name] !== undefined) {
          return fiber.memoizedProps[name];
        }
        fiber = fiber.return;
      }
      return undefined;
    };
  });
