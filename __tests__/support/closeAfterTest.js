const openResources = [];

afterEach(async () => {
  for (const resource of openResources.splice(0).reverse()) {
    await resource.close();
  }
});

/** Calls `resource.close()` after the current test, latest resource first. Returns `resource`. */
export const closeAfterTest = resource => {
  openResources.push(resource);
  return resource;
};
