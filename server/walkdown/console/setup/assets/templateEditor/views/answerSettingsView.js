import { html } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import { getControlId } from '../Editor';
import {
  renderButton,
  renderError,
  renderIconButton,
  renderTextField,
} from './controls';

const renderSetting = (editor, question, fieldName, label, placeholder) =>
  renderTextField({
    node: question,
    fieldName,
    label,
    placeholder,
    onInput: value =>
      editor.editAnswerSettings(question, () =>
        Object.assign(question, { [fieldName]: value }),
      ),
  });

const renderSettings = (fields, hint) =>
  html`<div class="answer-settings">${fields}</div>
    <p class="field-hint">${hint}</p>`;

const renderChoice = (editor, question, choice, index) => {
  const editChoice = fields =>
    editor.editAnswerSettings(question, () => Object.assign(choice, fields));
  const handleKeyDown = event => {
    if (event.key === 'Enter' && !event.isComposing) {
      const nextChoice = question.choices[index + 1];
      if (nextChoice) {
        editor.focusControl(nextChoice, 'text');
      } else {
        editor.addChoice(question, index + 1);
      }
    }
  };

  return html`<li class="choice">
    <input
      class="input"
      id=${getControlId(choice, 'text')}
      autocomplete="off"
      aria-label="Choice ${index + 1}"
      placeholder="Choice ${index + 1}"
      .value=${choice.text}
      @input=${event => editChoice({ text: event.target.value })}
      @keydown=${handleKeyDown}
    />
    <label class="checkbox">
      <input
        type="checkbox"
        aria-label="Choice ${index + 1} fails"
        .checked=${choice.isFailed}
        @change=${event => editChoice({ isFailed: event.target.checked })}
      />
      Fails
    </label>
    ${renderIconButton({
      label: `Remove choice ${index + 1}`,
      iconName: 'close',
      onClick: () => editor.removeChoice(question, choice),
    })}
  </li>`;
};

const renderChoices = (editor, question) =>
  html`<fieldset class="field">
    <legend class="field-label">Choices</legend>
    <ul class="choices">
      ${repeat(
        question.choices,
        choice => choice.key,
        (choice, index) => renderChoice(editor, question, choice, index),
      )}
    </ul>
    ${renderError(question, 'choices')}
    ${renderError(question, 'failedChoices')}
    <div class="row">
      ${renderButton({
        id: getControlId(question, 'choices'),
        label: 'Add choice',
        variant: 'tonal',
        iconName: 'add',
        isSmall: true,
        onClick: () => editor.addChoice(question, question.choices.length),
      })}
      <p class="field-hint">
        A choice that fails offers a work order. Choices aren’t scored.
      </p>
    </div>
  </fieldset>`;

const RENDERERS_BY_TYPE = {
  yesNo: (editor, question) =>
    renderSettings(
      [renderSetting(editor, question, 'weight', 'Weight')],
      '“No” fails. A weight of 2 counts twice in the inspection’s score.',
    ),
  score: (editor, question) =>
    renderSettings(
      [
        renderSetting(editor, question, 'maxScore', 'Top score'),
        renderSetting(editor, question, 'weight', 'Weight'),
      ],
      'Scored from 0 to the top score. Less than half of it fails.',
    ),
  number: (editor, question) =>
    renderSettings(
      [
        renderSetting(editor, question, 'minValue', 'Minimum', 'None'),
        renderSetting(editor, question, 'maxValue', 'Maximum', 'None'),
        renderSetting(editor, question, 'unit', 'Unit', 'Such as °C'),
      ],
      'A reading outside the range fails. Numbers aren’t scored.',
    ),
  choice: renderChoices,
  text: () =>
    html`<p class="field-hint">
      The inspector types the answer. Text isn’t scored.
    </p>`,
  photo: () =>
    html`<p class="field-hint">
      The inspector adds up to 5 photos. Photos aren’t scored.
    </p>`,
};

export const renderAnswerSettings = (editor, question) =>
  RENDERERS_BY_TYPE[question.type](editor, question);
