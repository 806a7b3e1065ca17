import axios from 'axios';
import { ApiError, buildResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 20000;

const convertAxiosError = (error, { url, signal }) => {
  if (signal?.aborted) {
    return new ApiError('cancelled', `${url} was cancelled`);
  }
  if (axios.isCancel(error)) {
    return new ApiError(
      'timeout',
      `${url} made no progress for ${REQUEST_TIMEOUT_MS} ms`,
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
  const restartTimer = () => {
    clearTimeout(timer);
    // axios throttles progress events, so the last one can follow the response.
    if (!isSettled) {
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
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
      onUploadProgress: restartTimer,
      onDownloadProgress: restartTimer,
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
