export const createFakeStoreReview = onRequestReview => {
  let hasStore = true;
  let requestCount = 0;

  return {
    requestReview: async () => {
      requestCount += 1;
      onRequestReview?.();
      return hasStore;
    },
    setHasStore: value => {
      hasStore = value;
    },
    getRequestCount: () => requestCount,
  };
};
