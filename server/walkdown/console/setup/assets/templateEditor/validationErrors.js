/** Validation errors, which the server nests by field name and list index. */

const CHILD_LIST_NAMES = ['sections', 'questions'];
const BLANK_FIELD_MESSAGES = {
  name: 'Enter a name.',
  title: 'Enter a title.',
  text: 'Enter the question, or delete it.',
};

const getFirstMessage = messages =>
  typeof messages === 'string'
    ? messages
    : getFirstMessage(Object.values(messages)[0]);

const describeError = (node, fieldName, messages) =>
  fieldName in BLANK_FIELD_MESSAGES && !node[fieldName].trim()
    ? BLANK_FIELD_MESSAGES[fieldName]
    : getFirstMessage(messages);

const listChildren = node => node.sections ?? node.questions ?? [];

/** Stores each error on its node, so that it stays with a question that is moved. */
export const assignErrors = (node, errors = {}) => {
  const isChildErrors = ([name, value]) =>
    CHILD_LIST_NAMES.includes(name) && !Array.isArray(value);
  const entries = Object.entries(errors);
  const childErrors = entries.find(isChildErrors)?.[1] ?? {};
  node.errors = Object.fromEntries(
    entries
      .filter(entry => !isChildErrors(entry))
      .map(([name, messages]) => [name, describeError(node, name, messages)]),
  );
  listChildren(node).forEach((child, index) =>
    assignErrors(child, childErrors[index]),
  );
};

/** Returns `{node, fieldName}` for each error of `node` and its descendants, in page order. */
export const listErrors = node => [
  ...Object.keys(node.errors).map(fieldName => ({ node, fieldName })),
  ...listChildren(node).flatMap(listErrors),
];
