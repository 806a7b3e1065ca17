import { html } from 'lit-html';
import { classMap } from 'lit-html/directives/class-map.js';
import { getControlId } from '../Editor';
import { isScored } from '../content';
import { renderIcon, renderTag } from './controls';
import { endDrag, isDropTarget, startDrag } from './dragAndDrop';
import { renderQuestionForm } from './questionFormView';

const OFFSETS_BY_KEY = { ArrowUp: -1, ArrowDown: 1 };

const describeRange = ({ minValue, maxValue }) => {
  if (minValue && maxValue) {
    return `${minValue} to ${maxValue}`;
  }
  return (
    (minValue && `At least ${minValue}`) || (maxValue && `At most ${maxValue}`)
  );
};

const describeSettings = question => {
  const { type, required, weight, maxScore, choices, unit } = question;
  return [
    !required && 'Optional',
    type === 'score' && `0 to ${maxScore}`,
    isScored(question) && !['', '1'].includes(weight) && `Weight ${weight}`,
    type === 'number' && `${describeRange(question)} ${unit}`.trim(),
    type === 'choice' &&
      choices
        .filter(choice => choice.text)
        .map(choice =>
          choice.isFailed ? `${choice.text} (fails)` : choice.text,
        )
        .join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
};

const renderSummary = (editor, question, questionTypes) => {
  const { label, iconName } = questionTypes.find(
    ({ type }) => type === question.type,
  );
  const [firstError] = Object.values(question.errors);
  return html`<button
    type="button"
    class="question-summary"
    id=${getControlId(question, 'summary')}
    @click=${() => editor.openQuestion(question)}
  >
    <span class="grow">
      <span class="question-text line-clamp ${question.text ? '' : 'muted'}"
        >${question.text || 'Empty question'}</span
      >
      ${
        firstError
          ? html`<span class="field-error"
              >${renderIcon('alert-circle')}${firstError}</span
            >`
          : html`<span class="caption truncate"
              >${describeSettings(question)}</span
            >`
      }
    </span>
    ${renderTag(label, 'neutral', iconName)}
  </button>`;
};

// Firefox does not start a drag from a <button>.
const renderHandle = (editor, question, position) => {
  const handleKeyDown = event => {
    if (event.key in OFFSETS_BY_KEY) {
      event.preventDefault();
      editor.shiftQuestion(question, OFFSETS_BY_KEY[event.key], 'handle');
    }
  };

  return html`<span
    class="question-handle"
    id=${getControlId(question, 'handle')}
    role="button"
    tabindex="0"
    draggable="true"
    aria-label="Reorder question ${position}"
    title="Drag, or press the up and down arrow keys"
    @keydown=${handleKeyDown}
    @dragstart=${event => startDrag(editor, question, event)}
    @dragend=${() => endDrag(editor)}
  >
    ${renderIcon('reorder-two')}${position}
  </span>`;
};

/** `position` is the displayed number, such as "2.14". */
export const renderQuestion = (
  editor,
  section,
  question,
  position,
  questionTypes,
) => {
  const isOpen = question === editor.openedQuestion;
  const classes = {
    question: true,
    'is-open': isOpen,
    'is-drop-target': isDropTarget(editor, section, question),
  };
  return html`<li class=${classMap(classes)}>
    ${renderHandle(editor, question, position)}
    ${isOpen ? renderQuestionForm(editor, section, question, questionTypes) : renderSummary(editor, question, questionTypes)}
  </li>`;
};
