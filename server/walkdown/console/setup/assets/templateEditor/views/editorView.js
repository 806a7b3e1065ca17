import { html, nothing } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import { getControlId } from '../Editor';
import {
  renderButton,
  renderError,
  renderIconButton,
  renderTextField,
} from './controls';
import { renderHeader } from './headerView';
import { renderOutline } from './outlineView';
import { renderSection } from './sectionView';

const renderUndoBar = editor =>
  html`<div class="undo-bar" role="status">
    ${editor.deletions.at(-1).message}
    ${renderButton({
      id: getControlId(editor.template, 'undo'),
      label: 'Undo',
      variant: 'tonal',
      isSmall: true,
      onClick: () => editor.undoDeletion(),
    })}
    ${renderIconButton({ label: 'Dismiss', iconName: 'close', onClick: () => editor.dismissDeletions() })}
  </div>`;

const renderDiscardDialog = (session, { versions }) =>
  html`<dialog
    class="dialog"
    id="discard-dialog"
    aria-labelledby="discard-title"
  >
    <form class="stack" method="dialog">
      <h2 id="discard-title">Discard this draft?</h2>
      <p class="muted">
        ${
          versions.length > 0
            ? `The template goes back to version ${versions[0].version}.`
            : 'The template was never published, so all of it is deleted.'
        }
        This can’t be undone.
      </p>
      <div class="form-footer">
        <button class="button button-secondary">Cancel</button>
        <button class="button button-danger" @click=${() => session.discard()}>
          Discard
        </button>
      </div>
    </form>
  </dialog>`;

const renderTemplate = (editor, { questionTypes }) => {
  const { template } = editor;
  return html`<div class="stack">
    <div class="card">
      ${renderTextField({
        node: template,
        fieldName: 'name',
        label: 'Template name',
        placeholder: 'Such as Monthly fire safety check',
        onInput: name => editor.setField(template, 'name', name),
      })}
    </div>
    ${repeat(
      template.sections,
      section => section.key,
      (section, index) =>
        renderSection(editor, section, index + 1, questionTypes),
    )}
    ${renderError(template, 'sections')}
    ${renderButton({
      id: getControlId(template, 'sections'),
      label: 'Add section',
      variant: 'dashed',
      iconName: 'add',
      onClick: () => editor.addSection(),
    })}
  </div>`;
};

// The content is inert during publishing, because the server reports errors by position.
export const renderEditor = (editor, session, page) =>
  html`${renderHeader(editor, session, page)}
    <div class="columns editor-columns" ?inert=${session.isBusy}>
      ${renderTemplate(editor, page)} ${renderOutline(editor, page)}
    </div>
    ${editor.deletions.length > 0 ? renderUndoBar(editor) : nothing}
    ${renderDiscardDialog(session, page)}
    <p class="visually-hidden" aria-live="polite">${editor.announcement}</p>`;
