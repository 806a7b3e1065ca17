import pLimit from 'p-limit';
import { hasSendableUploads } from '../Repositories/uploadRepository';
import { createChangeThrottle } from './createChangeThrottle';
import { createLiveUpdates } from './createLiveUpdates';
import { createTimer } from './createTimer';
import { shouldRetryWithBackoff } from './syncErrors';

export const LOCAL_SAVE_DELAY_MS = 1000;
export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const SOCKET_REFUSAL_DELAY_MS = 10000;

// The random part keeps the phones of a site from retrying together after an outage.
const getRetryDelay = failureCount =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) *
  (1 + Math.random() / 4);

/** Decides when a sync runs. It serves one signed-in session and cannot restart after `stop`. */
export class Scheduler {
  #database;
  #network;
  #executeRun;
  #liveUpdates;
  #unsubscribeFromNetwork;
  #enqueue = pLimit(1);
  #queuedRun = null;
  #failureCount = 0;
  #connectionType = null;
  #isForeground;
  #isStopped = false;
  #retryTimer = createTimer(() => this.requestRun());
  #changeThrottle = createChangeThrottle(() => this.requestRun());
  #localSaveTimer = createTimer(() => this.#runIfSendable());

  constructor({ database, network, session, isForeground, executeRun }) {
    this.#database = database;
    this.#network = network;
    this.#isForeground = isForeground;
    this.#executeRun = executeRun;
    this.#liveUpdates = createLiveUpdates(session, {
      onConnect: () => this.requestRun(),
      onChange: this.#changeThrottle.notifyChange,
      // A run refreshes the token and then reconnects the socket.
      onRefusal: () => this.#retryTimer.start(SOCKET_REFUSAL_DELAY_MS),
    });
  }

  start({ connectionType }) {
    this.#connectionType = connectionType;
    this.#unsubscribeFromNetwork = this.#network.subscribe(networkState =>
      this.#handleNetworkState(networkState),
    );
    this.requestRun();
  }

  /** Resolves once the current run and any queued run have ended. */
  async stop() {
    this.#isStopped = true;
    this.#unsubscribeFromNetwork();
    this.#localSaveTimer.cancel();
    this.#pause();
    await this.#enqueue(() => {});
  }

  /**
   * Returns the outcome of a run that starts after this call.
   * All requests that arrive during a run share one following run.
   */
  requestRun({ isManual = false, retryRecordId } = {}) {
    this.#queuedRun ??= this.#queueRun();
    const { options, outcomePromise } = this.#queuedRun;
    options.isManual ||= isManual;
    if (retryRecordId) {
      options.retryRecordIds.add(retryRecordId);
    }
    return outcomePromise;
  }

  notifyLocalSave() {
    this.#localSaveTimer.start(LOCAL_SAVE_DELAY_MS);
  }

  setForeground(isForeground) {
    const wasForeground = this.#isForeground;
    this.#isForeground = isForeground;
    if (!isForeground) {
      this.#pause();
    } else if (!wasForeground) {
      this.requestRun();
    }
  }

  #queueRun() {
    const options = { isManual: false, retryRecordIds: new Set() };
    const outcomePromise = this.#enqueue(async () => {
      this.#queuedRun = null;
      this.#retryTimer.cancel();
      this.#changeThrottle.notifyRunStart();
      const outcome = await this.#executeRun(options);
      this.#changeThrottle.notifyRunEnd();
      await this.#scheduleFollowUp(outcome);
      return outcome;
    });
    return { options, outcomePromise };
  }

  async #scheduleFollowUp({ errorCode }) {
    const shouldRetry = errorCode
      ? shouldRetryWithBackoff(errorCode)
      : await this.#hasSendableUploads();
    this.#failureCount = shouldRetry ? this.#failureCount + 1 : 0;
    if (this.#isStopped || !this.#isForeground) {
      return;
    }
    if (shouldRetry) {
      this.#retryTimer.start(getRetryDelay(this.#failureCount));
    }
    if (!errorCode) {
      this.#liveUpdates.connect();
    }
  }

  #handleNetworkState({ isConnected, connectionType }) {
    // NetInfo also reports changes of signal strength.
    const isNewConnection = connectionType !== this.#connectionType;
    this.#connectionType = connectionType;
    if (!isConnected) {
      this.#pause();
    } else if (isNewConnection) {
      this.#failureCount = 0;
      this.requestRun();
    }
  }

  async #runIfSendable() {
    const { isConnected } = await this.#network.getState();
    if (isConnected && (await this.#hasSendableUploads()) && !this.#isStopped) {
      this.requestRun();
    }
  }

  // If the query fails, a run reports the database error to the user.
  #hasSendableUploads() {
    return hasSendableUploads(this.#database).catch(() => true);
  }

  #pause() {
    this.#retryTimer.cancel();
    this.#changeThrottle.cancel();
    this.#liveUpdates.disconnect();
  }
}
