import { AppError } from '../Domain/AppError';
import { sendRequest } from './sendRequest';

const requireAccessToken = session => {
  const accessToken = session.getAccessToken();
  if (!accessToken) {
    throw new AppError('password_required', 'The session has no valid token');
  }
  return accessToken;
};

/**
 * Sends authenticated requests to the session's site until `signal` aborts.
 * A request that gets a 401 is repeated once, with a refreshed token.
 */
export const createApiClient = (session, signal) => {
  const baseURL = session.getSiteUrl();
  const sendWithToken = (config, accessToken) =>
    sendRequest({
      ...config,
      baseURL,
      // Keeps the token on the site's host, whatever URL a response names.
      allowAbsoluteUrls: false,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      signal,
    });

  return {
    refreshExpiredToken: async () => {
      if (session.isAccessTokenExpired()) {
        await session.refreshAccessToken(session.getAccessToken(), signal);
      }
    },

    sendRequest: async config => {
      const accessToken = requireAccessToken(session);
      try {
        return await sendWithToken(config, accessToken);
      } catch (error) {
        if (error.status !== 401) {
          throw error;
        }
        await session.refreshAccessToken(accessToken, signal);
        return sendWithToken(config, requireAccessToken(session));
      }
    },
  };
};
