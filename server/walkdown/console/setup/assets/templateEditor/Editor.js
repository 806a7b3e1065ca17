import {
  createChoice,
  createQuestion,
  createSection,
  findSectionOf,
  serializeQuestion,
} from './content';
import { moveQuestion, removeItem, shiftItem, shiftQuestion } from './ordering';
import { assignErrors, listErrors } from './validationErrors';

export const getControlId = (node, controlName) => `${node.key}-${controlName}`;

/** The edits that an admin can make. `onEdit` and `onViewChange` render synchronously. */
export class Editor {
  openedQuestion = null;
  draggedQuestion = null;
  dropTarget = null;
  deletions = [];
  announcement = '';

  constructor({ template, onEdit, onViewChange }) {
    this.template = template;
    this.onEdit = onEdit;
    this.onViewChange = onViewChange;
  }

  focusControl(node, controlName) {
    const control = document.getElementById(getControlId(node, controlName));
    control?.focus({ preventScroll: true });
    (control?.closest('.question') ?? control)?.scrollIntoView({
      block: 'nearest',
    });
  }

  setField(node, fieldName, value) {
    node[fieldName] = value;
    delete node.errors[fieldName];
    this.onEdit();
  }

  /** The settings of an answer type are validated together, so an edit clears all their errors. */
  editAnswerSettings(question, applyEdit) {
    applyEdit();
    question.errors = question.errors.text
      ? { text: question.errors.text }
      : {};
    this.onEdit();
  }

  addChoice(question, index) {
    const choice = createChoice();
    this.editAnswerSettings(question, () =>
      question.choices.splice(index, 0, choice),
    );
    this.focusControl(choice, 'text');
  }

  removeChoice(question, choice) {
    this.editAnswerSettings(question, () =>
      removeItem(question.choices, choice),
    );
    this.focusControl(question, 'choices');
  }

  openQuestion(question) {
    this.openedQuestion = question;
    this.onViewChange();
    this.focusControl(question, 'text');
  }

  closeQuestion() {
    const question = this.openedQuestion;
    this.openedQuestion = null;
    this.onViewChange();
    this.focusControl(question, 'summary');
  }

  addQuestion(section, index, fields) {
    const question = createQuestion(fields);
    section.questions.splice(index, 0, question);
    delete section.errors.questions;
    this.onEdit();
    this.openQuestion(question);
  }

  addQuestionAfter(question, fields) {
    const section = findSectionOf(this.template, question);
    this.addQuestion(section, section.questions.indexOf(question) + 1, fields);
  }

  /** The first of `texts` fills `question`. The others become questions with the same settings. */
  pasteQuestions(question, [firstText, ...otherTexts]) {
    const { questions } = findSectionOf(this.template, question);
    const settings = { ...serializeQuestion(question), id: undefined };
    const newQuestions = otherTexts.map(text =>
      createQuestion({ ...settings, text }),
    );
    questions.splice(questions.indexOf(question) + 1, 0, ...newQuestions);
    this.setField(question, 'text', firstText);
    this.openQuestion(newQuestions.at(-1));
  }

  duplicateQuestion(question) {
    this.addQuestionAfter(question, {
      ...serializeQuestion(question),
      id: undefined,
    });
  }

  addSection() {
    const section = createSection();
    this.template.sections.push(section);
    delete this.template.errors.sections;
    [this.openedQuestion] = section.questions;
    this.onEdit();
    this.focusControl(section, 'title');
  }

  /** Moving an element in the document drops its focus, so `controlName` is focused again. */
  shiftQuestion(question, offset, controlName) {
    shiftQuestion(this.template, question, offset);
    const { title, questions } = findSectionOf(this.template, question);
    this.announcement = `Moved to ${questions.indexOf(question) + 1} of ${questions.length} in ${title}`;
    this.onEdit();
    this.focusControl(question, controlName);
  }

  shiftSection(section, offset, controlName) {
    const { sections } = this.template;
    shiftItem(sections, section, offset);
    this.announcement = `Section moved to ${sections.indexOf(section) + 1} of ${sections.length}`;
    this.onEdit();
    this.focusControl(section, controlName);
  }

  moveQuestion(question, section, nextQuestion) {
    moveQuestion(this.template, question, section, nextQuestion);
    this.onEdit();
  }

  deleteQuestion(question) {
    const { questions } = findSectionOf(this.template, question);
    this.deleteNode(questions, question, 'Question deleted');
  }

  deleteSection(section) {
    this.deleteNode(this.template.sections, section, 'Section deleted');
  }

  deleteNode(siblings, node, message) {
    this.deletions.push({
      siblings,
      node,
      index: siblings.indexOf(node),
      message,
    });
    this.openedQuestion = null;
    removeItem(siblings, node);
    this.onEdit();
    this.focusControl(this.template, 'undo');
  }

  undoDeletion() {
    const { siblings, node, index } = this.deletions.pop();
    siblings.splice(index, 0, node);
    this.onEdit();
    this.focusControl(node, node.questions ? 'title' : 'handle');
  }

  dismissDeletions() {
    this.deletions = [];
    this.onViewChange();
  }

  showErrors(errors) {
    assignErrors(this.template, errors);
    this.focusFirstError();
  }

  focusFirstError() {
    const [{ node, fieldName }] = listErrors(this.template);
    if (findSectionOf(this.template, node)) {
      this.openQuestion(node);
    }
    this.onViewChange();
    this.focusControl(node, fieldName);
  }
}
