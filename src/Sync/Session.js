import { postLogout, postRefresh } from '../API/authApi';
import { AppError } from '../Domain/AppError';
import { buildSiteUrl, parseHostName } from '../Domain/hostName';
import { getProfile, setProfile } from '../Repositories/settingsRepository';
import { requestFirstLogin, requestLogin } from './requestLogin';

const buildProfile = (hostName, login) => ({
  hostName,
  userId: login.userId,
  username: login.username,
  displayName: login.displayName,
  tenantId: login.tenantId,
  tenant: login.tenant,
});

/** The signed-in user. The profile is stored with the user's data, and the tokens in the keychain. */
export class Session {
  #platform;
  #database;
  #hooks;
  #profile = null;
  #tokens = null;
  #refreshPromise = null;

  /** @param {{stopSync: Function, onSignOut: Function, onProfileChange: Function}} hooks */
  constructor(platform, database, hooks) {
    this.#platform = platform;
    this.#database = database;
    this.#hooks = hooks;
  }

  /** Returns the stored profile, or null if the user must sign in. Uses no network. */
  async restore() {
    this.#profile = await getProfile(this.#database);
    if (this.#profile) {
      // Android can lose the key of a keychain entry. The password then replaces the tokens.
      this.#tokens = await this.#platform.secureStorage
        .getSession()
        .catch(() => null);
    } else {
      // The iOS keychain survives a reinstall, and an interrupted sign-out can leave files.
      await this.#deleteTokensAndFiles();
    }
    return this.#profile;
  }

  async signIn({ hostName: hostNameInput, username, password }) {
    const hostName = parseHostName(hostNameInput);
    if (!hostName) {
      throw new AppError(
        'invalid_host_name',
        `Cannot parse "${hostNameInput}"`,
      );
    }
    const login = await requestFirstLogin(
      this.#getLoginDependencies(hostName),
      {
        hostName,
        username: username.trim(),
        password,
      },
    );
    return this.#saveLogin(hostName, login);
  }

  async reauthenticate(password) {
    const { hostName, username } = this.#profile;
    const login = await requestLogin(this.#getLoginDependencies(hostName), {
      hostName,
      username,
      password,
    });
    // The site may have given the name to someone else, or the user may have signed out meanwhile.
    if (login.userId !== this.#profile?.userId) {
      throw new AppError(
        'invalid_credentials',
        `The local data does not belong to user ${login.userId}`,
      );
    }
    return this.#saveLogin(hostName, login);
  }

  async signOut() {
    await this.#hooks.stopSync();
    await Promise.allSettled([this.#refreshPromise]);

    // Deleting the profile is the commit point: `restore` finishes an interrupted sign-out.
    await this.#database.reset();
    if (this.#tokens) {
      // Sign-out must work offline, where the login is left to expire.
      postLogout(this.getSiteUrl(), this.#tokens.refreshToken).catch(() => {});
    }
    this.#profile = null;
    await this.#deleteTokensAndFiles();
    this.#hooks.onSignOut();
  }

  getSiteUrl(hostName = this.#profile.hostName) {
    return buildSiteUrl(hostName, {
      isDevelopmentBuild: this.#platform.deviceInfo.isDevelopmentBuild(),
    });
  }

  isPasswordRequired() {
    return this.#profile !== null && this.#tokens === null;
  }

  getAccessToken() {
    return this.#tokens?.accessToken ?? null;
  }

  /** By the phone's clock, so it is only a hint. The site's 401 decides. */
  isAccessTokenExpired() {
    return Date.parse(this.#tokens?.expiresAt) <= Date.now();
  }

  /** Replaces `staleToken`. Concurrent callers share one request, which `signal` can abort. */
  async refreshAccessToken(staleToken, signal) {
    if (this.getAccessToken() === staleToken) {
      this.#refreshPromise ??= this.#requestRefresh(signal).finally(() => {
        this.#refreshPromise = null;
      });
      await this.#refreshPromise;
    }
  }

  async #requestRefresh(signal) {
    try {
      const login = await postRefresh(
        this.getSiteUrl(),
        this.#tokens.refreshToken,
        signal,
      );
      await this.#saveLogin(this.#profile.hostName, login);
      this.#hooks.onProfileChange();
    } catch (error) {
      if (error.code !== 'invalid_token') {
        throw error;
      }
      this.#tokens = null;
    }
  }

  #getLoginDependencies(hostName) {
    return {
      database: this.#database,
      network: this.#platform.network,
      siteUrl: this.getSiteUrl(hostName),
    };
  }

  async #saveLogin(hostName, login) {
    const { accessToken, refreshToken, expiresAt } = login;
    const tokens = { accessToken, refreshToken, expiresAt };
    const profile = buildProfile(hostName, login);
    await this.#platform.secureStorage.setSession(tokens);
    await setProfile(this.#database, profile);
    this.#tokens = tokens;
    this.#profile = profile;
    return profile;
  }

  async #deleteTokensAndFiles() {
    this.#tokens = null;
    await this.#platform.secureStorage.deleteSession();
    await this.#platform.fileStorage.deleteAllFiles();
  }
}
