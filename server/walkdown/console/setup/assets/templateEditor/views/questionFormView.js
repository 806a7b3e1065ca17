import { html } from 'lit-html';
import { getControlId } from '../Editor';
import { renderAnswerSettings } from './answerSettingsView';
import {
  getErrorId,
  renderButton,
  renderError,
  renderIcon,
  renderIconButton,
  renderShiftButtons,
} from './controls';

const renderText = (editor, question) => {
  const handleKeyDown = event => {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
      event.preventDefault();
      if (question.text.trim()) {
        editor.addQuestionAfter(question, {
          type: question.type,
          required: question.required,
        });
      }
    }
  };

  const handlePaste = event => {
    const lines = event.clipboardData.getData('text/plain').split('\n');
    const texts = lines.map(line => line.trim()).filter(Boolean);
    if (texts.length > 1 && !question.text) {
      event.preventDefault();
      editor.pasteQuestions(question, texts);
    }
  };

  return html`<div class="field">
    <textarea
      class="input question-input"
      id=${getControlId(question, 'text')}
      rows="2"
      aria-label="Question"
      placeholder="What should the inspector check?"
      aria-invalid=${'text' in question.errors}
      aria-describedby=${getErrorId(question, 'text')}
      .value=${question.text}
      @input=${event => editor.setField(question, 'text', event.target.value)}
      @keydown=${handleKeyDown}
      @paste=${handlePaste}
    ></textarea>
    ${renderError(question, 'text')}
  </div>`;
};

const renderTypeOption = (editor, question, { type, label, iconName }) =>
  html`<label class="segment">
    <input
      type="radio"
      name=${getControlId(question, 'type')}
      .checked=${question.type === type}
      @change=${() => editor.editAnswerSettings(question, () => Object.assign(question, { type }))}
    />
    ${renderIcon(iconName)}${label}
  </label>`;

const renderSectionSelect = (editor, section, question) => {
  const { sections } = editor.template;
  const handleChange = event => {
    editor.moveQuestion(question, sections[event.target.selectedIndex]);
    editor.focusControl(question, 'section');
  };

  return html`<select
    class="chip"
    id=${getControlId(question, 'section')}
    aria-label="Move to section"
    title="Move to section"
    ?hidden=${sections.length < 2}
    @change=${handleChange}
  >
    ${sections.map(option => html`<option .selected=${option === section}>${option.title || 'Untitled section'}</option>`)}
  </select>`;
};

const renderActions = (editor, section, question) => {
  const { sections } = editor.template;
  return [
    renderSectionSelect(editor, section, question),
    renderShiftButtons({
      node: question,
      noun: 'question',
      isFirst: question === sections[0].questions[0],
      isLast: question === sections.at(-1).questions.at(-1),
      onShift: (offset, controlName) =>
        editor.shiftQuestion(question, offset, controlName),
    }),
    renderIconButton({
      label: 'Duplicate question',
      iconName: 'copy',
      onClick: () => editor.duplicateQuestion(question),
    }),
    renderIconButton({
      label: 'Delete question',
      iconName: 'trash',
      onClick: () => editor.deleteQuestion(question),
    }),
    renderButton({
      label: 'Done',
      variant: 'tonal',
      isSmall: true,
      onClick: () => editor.closeQuestion(),
    }),
  ];
};

export const renderQuestionForm = (editor, section, question, questionTypes) =>
  html`<div
    class="question-form"
    @keydown=${event => event.key === 'Escape' && editor.closeQuestion()}
  >
    ${renderText(editor, question)}
    <fieldset class="field">
      <legend class="field-label">Answer type</legend>
      <div class="segments answer-types">
        ${questionTypes.map(option => renderTypeOption(editor, question, option))}
      </div>
    </fieldset>
    <div class="field">${renderAnswerSettings(editor, question)}</div>
    <div class="question-footer">
      <label class="checkbox">
        <input
          type="checkbox"
          .checked=${question.required}
          @change=${event => editor.setField(question, 'required', event.target.checked)}
        />
        Required
      </label>
      <div class="question-actions">
        ${renderActions(editor, section, question)}
      </div>
    </div>
  </div>`;
