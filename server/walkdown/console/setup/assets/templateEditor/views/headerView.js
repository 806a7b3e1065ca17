import { html, nothing } from 'lit-html';
import { listErrors } from '../validationErrors';
import { formatCount, renderButton, renderIcon, renderTag } from './controls';

const renderBanner = (tone, title, text, actions) =>
  html`<div class="banner editor-banner tone-${tone}" role="alert">
    ${renderIcon(tone === 'error' ? 'alert-circle' : 'warning')}
    <div class="grow">
      <p class="strong">${title}</p>
      <p>${text}</p>
    </div>
    <div class="row">${actions}</div>
  </div>`;

const renderBannerButton = (label, onClick) =>
  renderButton({ label, isSmall: true, onClick });

const FAILURE_RENDERERS = {
  conflict: session =>
    renderBanner(
      'warning',
      session.failure.message,
      'Your changes are still on this page, but aren’t saved.',
      [
        renderBannerButton('Save mine as a copy', () => session.saveAsCopy()),
        renderBannerButton('Replace theirs', () =>
          session.overwriteOtherRevision(),
        ),
        renderBannerButton('Discard mine', () => session.loadOtherRevision()),
      ],
    ),
  signedOut: session =>
    renderBanner(
      'warning',
      'You’ve been signed out',
      session.hasUnsavedChanges
        ? 'Keep this page open. It saves your changes once you’ve signed in again.'
        : 'Sign in, then come back to this page and try again.',
      html`<a
        class="button button-secondary button-small"
        href=${session.urls.list}
        target="_blank"
        >Sign in</a
      >`,
    ),
  refused: session =>
    renderBanner(
      'error',
      'Your latest changes aren’t saved',
      session.failure.message,
    ),
  connection: session =>
    renderBanner(
      'warning',
      'The site can’t be reached',
      session.hasUnsavedChanges
        ? 'Keep this page open. It saves your changes when the connection is back.'
        : 'Check your connection and try again.',
    ),
};

const renderErrorSummary = editor => {
  const errorCount = listErrors(editor.template).length;
  return errorCount === 0
    ? nothing
    : renderBanner(
        'error',
        `Fix ${formatCount(errorCount, 'problem')} to publish`,
        nothing,
        renderBannerButton('Show me', () => editor.focusFirstError()),
      );
};

const renderSaveStatus = session => {
  if (session.hasUnsavedChanges) {
    return session.failure
      ? renderTag('Not saved', 'warning', 'cloud-offline')
      : renderTag('Saving…', 'primary', 'cloud-upload');
  }
  return session.hasDraft
    ? renderTag('Draft saved', 'success', 'cloud-done')
    : nothing;
};

const describePublication = ({ versions, isActive }, hasChanges) => {
  if (versions.length === 0) {
    return 'Phones get this template once you publish it.';
  }
  if (!isActive) {
    return 'Inactive, so phones don’t offer it.';
  }
  return hasChanges
    ? `Phones use version ${versions[0].version} until you publish.`
    : 'Phones use this version. Any change starts a draft.';
};

export const renderHeader = (editor, session, page) => {
  const hasChanges = session.hasDraft || session.hasUnsavedChanges;
  const canPublish =
    !session.isBusy && (hasChanges || page.versions.length === 0);
  const publishTemplate = async () => {
    const errors = await session.publish();
    if (errors) {
      editor.showErrors(errors);
    }
  };

  return html`<div class="editor-header">
    <header class="page-header">
      <div class="page-title">
        <h1 class="truncate">
          ${editor.template.name.trim() || 'New template'}
        </h1>
        <p class="muted">${describePublication(page, hasChanges)}</p>
      </div>
      <div class="row">
        ${renderSaveStatus(session)}
        <button
          type="button"
          class="button button-secondary"
          data-open-dialog="discard-dialog"
          ?hidden=${!hasChanges}
        >
          Discard draft
        </button>
        <button
          type="button"
          class="button button-primary"
          ?disabled=${!canPublish}
          @click=${publishTemplate}
        >
          Publish
        </button>
      </div>
    </header>
    ${session.failure ? FAILURE_RENDERERS[session.failure.kind](session) : renderErrorSummary(editor)}
  </div>`;
};
