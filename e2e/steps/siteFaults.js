import axios from 'axios';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Answers the phone's requests that match `urlPattern` with the site's error format. */
export const failRequests = (
  page,
  urlPattern,
  { status, code, message = '' },
) =>
  page.route(urlPattern, route =>
    route.fulfill({ status, headers: CORS_HEADERS, json: { code, message } }),
  );

/** Leaves the phone's requests that match `urlPattern` unanswered. */
export const holdRequests = (page, urlPattern) =>
  page.route(urlPattern, () => {});

/** Merges `changes` into the site's JSON response to each GET request that matches `urlPattern`. */
export const rewriteResponses = (page, urlPattern, changes) =>
  page.route(urlPattern, async (route, request) => {
    const { data } = await axios.get(request.url(), {
      headers: request.headers(),
      proxy: false,
    });
    await route.fulfill({
      headers: CORS_HEADERS,
      json: { ...data, ...changes },
    });
  });

export const SERVER_ERROR = { status: 500, code: 'server_error' };
