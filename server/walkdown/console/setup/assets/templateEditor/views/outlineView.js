import { html, nothing } from 'lit-html';
import { listQuestions } from '../content';
import { listErrors } from '../validationErrors';
import { formatCount, renderTag } from './controls';

const renderOutlineItem = (editor, section, index) => {
  const errorCount = listErrors(section).length;
  const showSection = () => {
    document.getElementById(section.key).scrollIntoView();
    editor.focusControl(section, 'title');
  };

  return html`<li>
    <button type="button" class="outline-link" @click=${showSection}>
      <span class="caption outline-number">${index + 1}</span>
      <span class="grow truncate">${section.title || 'Untitled section'}</span>
      ${
        errorCount > 0
          ? renderTag(`${errorCount} to fix`, 'error')
          : html`<span class="caption">${section.questions.length}</span>`
      }
    </button>
  </li>`;
};

const renderVersions = versions =>
  html`<section class="card" aria-label="Versions">
    <h2>Versions</h2>
    <ol class="item-list">
      ${versions.map(
        ({ version, publishedDay, questionCount }) =>
          html`<li>
            <span class="grow strong">Version ${version}</span>
            <span class="caption"
              >${formatCount(questionCount, 'question')} · ${publishedDay}</span
            >
          </li>`,
      )}
    </ol>
  </section>`;

export const renderOutline = (editor, { versions }) =>
  html`<div class="stack editor-aside">
    <nav class="card outline" aria-label="Sections">
      <div class="row-between">
        <h2>Sections</h2>
        <span class="caption"
          >${formatCount(listQuestions(editor.template).length, 'question')}</span
        >
      </div>
      <ol class="outline-list">
        ${editor.template.sections.map((section, index) => renderOutlineItem(editor, section, index))}
      </ol>
    </nav>
    ${versions.length > 0 ? renderVersions(versions) : nothing}
    <ul class="shortcuts caption">
      <li><kbd>Enter</kbd> adds the next question</li>
      <li><kbd>↑</kbd> <kbd>↓</kbd> on a question’s number move it</li>
    </ul>
  </div>`;
