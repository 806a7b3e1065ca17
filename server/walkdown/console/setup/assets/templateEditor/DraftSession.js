import {
  createRequestTimeout,
  fetchSession,
} from '../../../assets/scripts/session';

const SAVE_DELAY_MS = 700;
const RETRY_DELAY_MS = 5000;

/**
 * Saves the draft as the admin types. Requests run one at a time, because each names the revision
 * that the previous one returned.
 *
 * `failure` is null or `{kind: 'conflict' | 'signedOut' | 'refused' | 'connection', ...}`.
 */
export class DraftSession {
  failure = null;
  isBusy = false;
  editCount = 0;
  savedEditCount = 0;
  saveTimer = null;
  queue = Promise.resolve();

  constructor({ page, getContent, onChange }) {
    this.urls = page.urls;
    this.revisionId = page.revisionId;
    this.hasDraft = page.hasDraft;
    this.getContent = getContent;
    this.onChange = onChange;
  }

  get hasUnsavedChanges() {
    return this.editCount !== this.savedEditCount;
  }

  scheduleSave() {
    this.editCount += 1;
    this.restartSaveTimer(SAVE_DELAY_MS);
    this.onChange();
  }

  /** Resolves to the validation errors if the server refuses the content. */
  publish() {
    return this.submitAndNavigate(this.urls.publish);
  }

  discard() {
    return this.submitAndNavigate(this.urls.discard);
  }

  saveAsCopy() {
    return this.submitAndNavigate(this.urls.copy);
  }

  overwriteOtherRevision() {
    this.revisionId = this.failure.revisionId;
    this.failure = null;
    this.scheduleSave();
  }

  loadOtherRevision() {
    this.navigateTo(this.failure.revisionId ? this.urls.edit : this.urls.list);
  }

  navigateTo(url) {
    this.savedEditCount = this.editCount;
    window.location.assign(url);
  }

  restartSaveTimer(delayMs) {
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(
      () => this.enqueueTask(() => this.saveDraft()),
      delayMs,
    );
  }

  enqueueTask(task) {
    this.queue = this.queue.then(task);
    return this.queue;
  }

  async saveDraft() {
    if (!this.hasUnsavedChanges || this.failure?.kind === 'conflict') {
      return;
    }
    const { editCount } = this;
    const body = await this.postContent(this.urls.save);
    if (body?.revisionId) {
      this.revisionId = body.revisionId;
      this.savedEditCount = editCount;
      this.hasDraft = true;
      // A new template has its own URL from its first save.
      window.history.replaceState(null, '', this.urls.edit);
    } else if (this.failure.kind !== 'refused') {
      this.restartSaveTimer(RETRY_DELAY_MS);
    }
    this.onChange();
  }

  async submitAndNavigate(url) {
    this.isBusy = true;
    this.onChange();
    const body = await this.enqueueTask(async () => {
      const responseBody = await this.postContent(url);
      if (responseBody?.nextUrl) {
        this.navigateTo(responseBody.nextUrl);
      }
      return responseBody;
    });
    this.isBusy = Boolean(body?.nextUrl);
    this.onChange();
    return body?.errors;
  }

  /** Resolves to the body of a success or of validation errors. Otherwise sets `failure`. */
  async postContent(url) {
    try {
      const { isSignedIn, csrfToken } = await fetchSession();
      if (!isSignedIn) {
        this.failure = { kind: 'signedOut' };
        return null;
      }
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-CSRFToken': csrfToken,
        },
        body: JSON.stringify({
          revisionId: this.revisionId,
          content: this.getContent(),
        }),
        signal: createRequestTimeout(),
      });
      const body = await response.json();
      const hasResult = response.ok || response.status === 422;
      const kind = response.status === 409 ? 'conflict' : 'refused';
      this.failure = hasResult ? null : { ...body, kind };
      return hasResult ? body : null;
    } catch {
      this.failure = { kind: 'connection' };
      return null;
    }
  }
}
