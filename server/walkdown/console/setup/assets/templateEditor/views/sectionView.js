import { html } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import { getControlId } from '../Editor';
import {
  renderButton,
  renderError,
  renderIconButton,
  renderShiftButtons,
  renderTextField,
} from './controls';
import { dropQuestion, isDropTarget, updateDropTarget } from './dragAndDrop';
import { renderQuestion } from './questionView';

const renderHeader = (editor, section, sectionNumber) =>
  html`<div class="section-header">
    <span class="section-number" aria-hidden="true">${sectionNumber}</span>
    ${renderTextField({
      node: section,
      fieldName: 'title',
      label: `Title of section ${sectionNumber}`,
      placeholder: 'Section title',
      isLabelHidden: true,
      onInput: title => editor.setField(section, 'title', title),
    })}
    <div class="question-actions">
      ${renderShiftButtons({
        node: section,
        noun: `section ${sectionNumber}`,
        isFirst: sectionNumber === 1,
        isLast: sectionNumber === editor.template.sections.length,
        onShift: (offset, controlName) =>
          editor.shiftSection(section, offset, controlName),
      })}
      ${renderIconButton({
        label: `Delete section ${sectionNumber}`,
        iconName: 'trash',
        onClick: () => editor.deleteSection(section),
      })}
    </div>
  </div>`;

export const renderSection = (editor, section, sectionNumber, questionTypes) =>
  html`<section
    class="card card-flush template-section"
    id=${section.key}
    aria-label="Section ${sectionNumber}"
    @dragover=${event => updateDropTarget(editor, section, event)}
    @drop=${event => dropQuestion(editor, event)}
  >
    ${renderHeader(editor, section, sectionNumber)}
    <ol class="questions">
      ${repeat(
        section.questions,
        question => question.key,
        (question, index) =>
          renderQuestion(
            editor,
            section,
            question,
            `${sectionNumber}.${index + 1}`,
            questionTypes,
          ),
      )}
    </ol>
    <div
      class="section-footer row ${isDropTarget(editor, section, undefined) ? 'is-drop-target' : ''}"
    >
      ${renderButton({
        id: getControlId(section, 'questions'),
        label: 'Add question',
        variant: 'ghost',
        iconName: 'add',
        isSmall: true,
        onClick: () => editor.addQuestion(section, section.questions.length),
      })}
      ${renderError(section, 'questions')}
    </div>
  </section>`;
