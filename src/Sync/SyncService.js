import { createApiClient } from '../API/createApiClient';
import { discardPendingRecord } from '../Repositories/pendingRecordRepository';
import { getLastSyncedAt } from '../Repositories/settingsRepository';
import { createEventChannel } from './createEventChannel';
import { createPhotoCache } from './createPhotoCache';
import { runSync } from './runSync';
import { Scheduler } from './Scheduler';

const INITIAL_STATUS = {
  isSyncing: false,
  isFirstSyncDone: false,
  isPasswordRequired: false,
  lastSyncedAt: null,
  errorCode: null,
  progress: null,
  downloads: {},
};

const CANCELLED_OUTCOME = { result: 'failed', errorCode: 'cancelled' };

/** The store's interface to sync: commands in, status and data-change events out. */
export class SyncService {
  #platform;
  #database;
  #session;
  #dataChanges;
  #status = INITIAL_STATUS;
  #statusChanges = createEventChannel();
  #isForeground = true;
  /** The parts that exist between `start` and `stop`. */
  #runtime = null;

  constructor({ platform, database, session, dataChanges }) {
    this.#platform = platform;
    this.#database = database;
    this.#session = session;
    this.#dataChanges = dataChanges;
  }

  /** Loads the stored status and starts automatic sync, beginning with one run. */
  async start() {
    const platform = this.#platform;
    const database = this.#database;
    const lastSyncedAt = await getLastSyncedAt(database);
    const networkState = await platform.network.getState();
    if (this.#runtime) {
      return;
    }
    const abortController = new AbortController();
    const client = createApiClient(this.#session, abortController.signal);
    const photoCache = createPhotoCache({ platform, database, client });
    const scheduler = new Scheduler({
      database,
      network: platform.network,
      session: this.#session,
      isForeground: this.#isForeground,
      executeRun: options => this.#executeRun({ client, photoCache }, options),
    });
    this.#runtime = { abortController, photoCache, scheduler };
    this.#updateStatus({ lastSyncedAt });
    scheduler.start(networkState);
  }

  /** Cancels all requests, and resolves when sync can no longer write to storage. */
  async stop() {
    if (!this.#runtime) {
      return;
    }
    const { abortController, photoCache, scheduler } = this.#runtime;
    this.#runtime = null;
    abortController.abort();
    await scheduler.stop();
    await photoCache.waitUntilIdle();
  }

  resetStatus() {
    this.#updateStatus(INITIAL_STATUS);
  }

  /** Runs a sync that also retries rejected records. Never rejects. */
  syncNow() {
    return this.#requestRun({ isManual: true });
  }

  retryRecord(recordId) {
    return this.#requestRun({ retryRecordId: recordId });
  }

  async discardRecord(record) {
    const { fileStorage } = this.#platform;
    await discardPendingRecord(
      { database: this.#database, fileStorage },
      record,
    );
    this.#dataChanges.emit([
      'workOrders',
      'inspections',
      'photos',
      'pendingRecords',
    ]);
  }

  async downloadPhoto(photoId) {
    return this.#runtime?.photoCache.downloadPhoto(photoId);
  }

  notifyLocalSave() {
    this.#runtime?.scheduler.notifyLocalSave();
  }

  setForeground(isForeground) {
    this.#isForeground = isForeground;
    this.#runtime?.scheduler.setForeground(isForeground);
  }

  getStatus() {
    return this.#status;
  }

  subscribeToStatus(listener) {
    return this.#statusChanges.subscribe(listener);
  }

  /** `listener` receives the names of the entities whose stored rows changed. */
  subscribeToDataChanges(listener) {
    return this.#dataChanges.subscribe(listener);
  }

  async #requestRun(options) {
    return this.#runtime?.scheduler.requestRun(options) ?? CANCELLED_OUTCOME;
  }

  async #executeRun({ client, photoCache }, { isManual, retryRecordIds }) {
    this.#updateStatus({ isSyncing: true, downloads: {} });
    const outcome = await runSync({
      database: this.#database,
      fileStorage: this.#platform.fileStorage,
      network: this.#platform.network,
      client,
      isManual,
      shouldRetryRejected: recordId => isManual || retryRecordIds.has(recordId),
      onProgress: progress => this.#updateStatus({ progress }),
      onDownloadProgress: (entity, progress) =>
        this.#updateStatus({
          downloads: { ...this.#status.downloads, [entity]: progress },
        }),
      onDataChange: this.#dataChanges.emit,
    });

    const { errorCode, finishedAt } = outcome;
    const lastSyncedAt = errorCode ? this.#status.lastSyncedAt : finishedAt;
    this.#updateStatus({
      isSyncing: false,
      progress: null,
      errorCode,
      lastSyncedAt,
    });
    if (!errorCode) {
      photoCache.cacheAssignedPhotos(() => this.#dataChanges.emit(['photos']));
    }
    return outcome;
  }

  #updateStatus(changes) {
    const status = { ...this.#status, ...changes };
    this.#status = {
      ...status,
      isFirstSyncDone: status.lastSyncedAt !== null,
      isPasswordRequired: this.#session.isPasswordRequired(),
    };
    this.#statusChanges.emit(this.#status);
  }
}
