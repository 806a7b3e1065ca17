import { AppError } from '../Domain/AppError';

// These statuses have the same meaning whether the site or a proxy in front of it sends them.
const CODE_BY_STATUS = {
  408: 'timeout',
  413: 'payload_too_large',
  429: 'rate_limited',
  511: 'site_unreachable',
};

/** A failed request. `status` is null without a response; `siteMessage` is the site's own text. */
export class ApiError extends AppError {
  constructor(code, message, { status = null, siteMessage = null } = {}) {
    super(code, message);
    this.name = 'ApiError';
    this.status = status;
    this.siteMessage = siteMessage;
  }
}

const getErrorCode = ({ status, data }) => {
  if (status in CODE_BY_STATUS) {
    return CODE_BY_STATUS[status];
  }
  if (status >= 500) {
    return 'server_error';
  }
  // A 4xx without the site's error body comes from something else, such as a captive portal.
  return typeof data?.code === 'string' ? data.code : 'site_unreachable';
};

export const buildResponseError = response =>
  new ApiError(
    getErrorCode(response),
    `${response.config.url} returned status ${response.status}`,
    { status: response.status, siteMessage: response.data?.message },
  );
