import { findSectionOf } from './content';

export const removeItem = (items, item) => items.splice(items.indexOf(item), 1);

/** Moves `item` by `offset` (-1 or 1). Returns false at either end of `items`. */
export const shiftItem = (items, item, offset) => {
  const targetIndex = items.indexOf(item) + offset;
  if (targetIndex < 0 || targetIndex >= items.length) {
    return false;
  }
  removeItem(items, item);
  items.splice(targetIndex, 0, item);
  return true;
};

/** Puts `question` before `nextQuestion`, or at the end of `section` if that is undefined. */
export const moveQuestion = (template, question, section, nextQuestion) => {
  if (question === nextQuestion) {
    return;
  }
  removeItem(findSectionOf(template, question).questions, question);
  const { questions } = section;
  questions.splice(
    nextQuestion ? questions.indexOf(nextQuestion) : questions.length,
    0,
    question,
  );
};

/** Moves `question` by `offset` (-1 or 1), and past its section's end into the adjacent section. */
export const shiftQuestion = (template, question, offset) => {
  const section = findSectionOf(template, question);
  const adjacentSection =
    template.sections[template.sections.indexOf(section) + offset];
  if (!shiftItem(section.questions, question, offset) && adjacentSection) {
    const nextQuestion = offset > 0 ? adjacentSection.questions[0] : undefined;
    moveQuestion(template, question, adjacentSection, nextQuestion);
  }
};
