/** @typedef {import('./schema').paths} Paths */

/**
 * @template {keyof Paths} Path
 * @param {Path} path
 * @param {string | null} cursor Null requests a full download.
 * @returns {Promise<Paths[Path]['get']['responses'][200]['content']['application/json']>}
 */
export const fetchPage = (client, path, cursor) =>
  client.sendRequest({
    url: path,
    params: { since: cursor },
    isSiteResponse: ({ data }) =>
      Array.isArray(data?.items) && typeof data.nextCursor === 'string',
  });
