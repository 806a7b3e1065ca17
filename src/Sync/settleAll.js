/** Like `Promise.all`, but rejects only after every promise has settled, so no work outlives it. */
export const settleAll = async promises => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};
