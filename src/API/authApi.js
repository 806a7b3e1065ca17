import { sendRequest } from './sendRequest';

/** @typedef {import('./schema').components['schemas']} Schemas */

const hasAccessToken = ({ data }) => typeof data?.accessToken === 'string';

/**
 * @param {Schemas['Credentials']} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export const postLogin = (siteUrl, credentials) =>
  sendRequest({
    method: 'post',
    url: `${siteUrl}/auth/login`,
    data: credentials,
    isSiteResponse: hasAccessToken,
  });

/** @returns {Promise<Schemas['Session']>} */
export const postRefresh = (siteUrl, refreshToken, signal) =>
  sendRequest({
    method: 'post',
    url: `${siteUrl}/auth/refresh`,
    data: { refreshToken },
    signal,
    isSiteResponse: hasAccessToken,
  });

export const postLogout = (siteUrl, refreshToken) =>
  sendRequest({
    method: 'post',
    url: `${siteUrl}/auth/logout`,
    data: { refreshToken },
    isSiteResponse: () => true,
  });
