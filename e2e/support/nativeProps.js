/**
 * Defines `window.getNativeProp(element, name)` in the page. React Native for Web drops props
 * that only phones use, such as `hitSlop`, so this reads them from the element's components.
 */
export const exposeNativeProps = page =>
  page.evaluate(() => {
    window.getNativeProp = (element, name) => {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey]?.return;
      while (fiber && typeof fiber.type !== 'string') {
        if (fiber.memoizedProps?.[name] !== undefined) {
          return fiber.memoizedProps[name];
        }
        fiber = fiber.return;
      }
      return undefined;
    };
  });
