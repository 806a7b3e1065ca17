export const createFakeLinking = onOpenUrl => {
  const openedUrls = [];
  let hasHandler = true;

  return {
    openUrl: async url => {
      if (hasHandler) {
        openedUrls.push(url);
        onOpenUrl?.(url);
      }
      return hasHandler;
    },
    setHasHandler: value => {
      hasHandler = value;
    },
    getOpenedUrls: () => openedUrls,
  };
};
