/**
 * Converts between the server's template content and the editor's nodes. A node (template, section,
 * question or choice) holds its inputs as typed, a `key` for rendering and its `errors` by field.
 */

const DEFAULT_MAX_SCORE = 5;

let nodeCount = 0;

const createNode = fields => {
  nodeCount += 1;
  return { ...fields, key: `node-${nodeCount}`, errors: {} };
};

export const createChoice = (text = '', isFailed = false) =>
  createNode({ text, isFailed });

export const createQuestion = (question = {}) =>
  createNode({
    id: question.id,
    text: question.text ?? '',
    type: question.type ?? 'yesNo',
    required: question.required ?? true,
    weight: String(question.weight ?? 1),
    maxScore: String(question.maxScore ?? DEFAULT_MAX_SCORE),
    choices: (question.choices?.length ? question.choices : ['', '']).map(
      text => createChoice(text, question.failedChoices?.includes(text)),
    ),
    unit: question.unit ?? '',
    minValue: String(question.minValue ?? ''),
    maxValue: String(question.maxValue ?? ''),
  });

export const createSection = ({ id, title = '', questions = [{}] } = {}) =>
  createNode({
    id,
    title,
    questions: questions.map(question => createQuestion(question)),
  });

export const parseContent = ({ name, sections }) =>
  createNode({
    name,
    sections: sections.map(section => createSection(section)),
  });

export const isScored = question => ['yesNo', 'score'].includes(question.type);

/** Text that is not a number is sent as typed: the draft keeps it, and publishing reports it. */
const serializeNumber = text => {
  if (text.trim() === '') {
    return null;
  }
  // A comma before three digits may separate thousands, so it is not read as a decimal comma.
  const number = Number(text.replace(/,(?!\d{3})/, '.'));
  return Number.isFinite(number) ? number : text;
};

const serializeChoices = choices =>
  choices.map(choice => choice.text.trim()).filter(Boolean);

export const serializeQuestion = question => ({
  id: question.id,
  text: question.text,
  type: question.type,
  required: question.required,
  weight: isScored(question) ? (serializeNumber(question.weight) ?? 1) : 1,
  maxScore: serializeNumber(question.maxScore),
  choices: serializeChoices(question.choices),
  failedChoices: serializeChoices(
    question.choices.filter(choice => choice.isFailed),
  ),
  unit: question.unit.trim() || null,
  minValue: serializeNumber(question.minValue),
  maxValue: serializeNumber(question.maxValue),
});

export const serializeContent = ({ name, sections }) => ({
  name,
  sections: sections.map(({ id, title, questions }) => ({
    id,
    title,
    questions: questions.map(serializeQuestion),
  })),
});

export const listQuestions = template =>
  template.sections.flatMap(section => section.questions);

export const findSectionOf = (template, question) =>
  template.sections.find(section => section.questions.includes(question));
