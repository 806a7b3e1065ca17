import { postLogin } from '../API/authApi';
import { AppError } from '../Domain/AppError';
import { getSetting, setSetting } from '../Repositories/settingsRepository';
import { createId } from '../Utils/createId';
import { requireConnection } from './requireConnection';

const INSTALLATION_ID_KEY = 'installationId';

// The site recognises this phone's own revisions by this id, also after re-authentication.
const getInstallationId = database =>
  database.runTransaction(async transaction => {
    const installationId =
      (await getSetting(transaction, INSTALLATION_ID_KEY)) ?? createId();
    await setSetting(transaction, INSTALLATION_ID_KEY, installationId);
    return installationId;
  });

export const requestLogin = async (
  { database, network, siteUrl },
  credentials,
) => {
  await requireConnection(network);
  const installationId = await getInstallationId(database);
  try {
    return await postLogin(siteUrl, { ...credentials, installationId });
  } catch (error) {
    await requireConnection(network);
    throw error;
  }
};

/** For a host that has never answered: React Native reports a DNS failure as a network error. */
export const requestFirstLogin = async (dependencies, credentials) => {
  try {
    return await requestLogin(dependencies, credentials);
  } catch (error) {
    const isUnknownHost =
      error.code === 'site_unreachable' || error.status === 404;
    throw isUnknownHost ? new AppError('site_not_found', error.message) : error;
  }
};
