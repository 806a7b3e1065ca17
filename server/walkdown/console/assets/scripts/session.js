const REQUEST_TIMEOUT_MS = 20_000;

export const createRequestTimeout = () =>
  AbortSignal.timeout(REQUEST_TIMEOUT_MS);

/**
 * Resolves to `{isSignedIn, csrfToken}`, or rejects if the site cannot be reached. The token that a
 * page was rendered with does not survive signing in again in another tab.
 */
export const fetchSession = async () => {
  const response = await fetch(document.body.dataset.sessionUrl, {
    signal: createRequestTimeout(),
  });
  return response.json();
};
