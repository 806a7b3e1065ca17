import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  expireToken,
  respondWithHtml,
  respondWithJson,
} from '../testing/faultProxy';

const respondWithGatewayTimeout = respondWithHtml(504);

/** Each fault receives the proxy's `forward` and the environment. */
export const NETWORK_FAULTS = {
  none: forward => forward(),
  dropResponse,
  dropRequest,
  duplicateRequest,
  expireToken,
  captivePortal: respondWithHtml(200),
  serverError: respondWithJson(500, { code: 'server_error' }),
  proxyRejection: respondWithHtml(413),

  gatewayTimeoutAfterCommit: async forward => {
    await forward();
    return respondWithGatewayTimeout();
  },

  // The phone sees a broken connection, and the request reaches the site several steps later.
  delayRequest: async (forward, environment) => {
    environment.delayedRequests.push(forward);
    return null;
  },
};

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const CLOCKS = {
  correct: () => Date.now(),
  year1970: () => 0,
  nextYear: () => Date.now() + YEAR_MS,
};
