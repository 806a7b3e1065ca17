import axios from 'axios';
import { ApiError, buildResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 20000;
const MIN_UPLOAD_BYTES_PER_SECOND = 4000;

// A phone reports bytes as sent once they are in the socket's buffer, which can hold a whole
// photo. No progress event follows while they cross a slow connection.
const getMaxTransferTimeMs = byteCount =>
  Math.floor(byteCount / MIN_UPLOAD_BYTES_PER_SECOND) * 1000;

const convertAxiosError = (error, { url, signal }) => {
  if (signal?.aborted) {
    return new ApiError('cancelled', `${url} was cancelled`);
  }
  if (axios.isCancel(error)) {
    return new ApiError(
      'timeout',
      `${url} made no progress for at least ${REQUEST_TIMEOUT_MS} ms`,
    );
  }
  if (error.response?.status >= 400) {
    return buildResponseError(error.response);
  }
  return new ApiError('site_unreachable', `${url} failed: ${error.message}`);
};

// The timeout counts from the last progress event, so that a slow connection can finish.
// The `timeout` option of axios would count from the start of the request.
const requestWithIdleTimeout = async config => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer;
  let isSettled = false;
  const restartTimer = (extraTimeMs = 0) => {
    clearTimeout(timer);
    // axios throttles progress events, so the last one can follow the response.
    if (!isSettled) {
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS + extraTimeMs);
    }
  };

  if (config.signal?.aborted) {
    abortRequest();
  }
  config.signal?.addEventListener('abort', abortRequest);
  restartTimer();
  try {
    return await axios.request({
      ...config,
      signal: controller.signal,
      onUploadProgress: ({ loaded }) =>
        restartTimer(getMaxTransferTimeMs(loaded)),
      onDownloadProgress: () => restartTimer(),
    });
  } catch (error) {
    throw convertAxiosError(error, config);
  } finally {
    isSettled = true;
    clearTimeout(timer);
    config.signal?.removeEventListener('abort', abortRequest);
  }
};

/**
 * Sends an axios request and returns the response body. Rejects with an `ApiError`.
 * A 2xx response that fails `isSiteResponse`, such as a captive portal's page, counts as a
 * connection failure.
 */
export const sendRequest = async ({ isSiteResponse, ...config }) => {
  const response = await requestWithIdleTimeout(config);
  if (!isSiteResponse(response)) {
    throw new ApiError(
      'site_unreachable',
      `${config.url} returned status ${response.status} with an unexpected body`,
    );
  }
  return response.data;
};
