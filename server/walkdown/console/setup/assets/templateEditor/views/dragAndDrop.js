/** Pointer reordering. `editor.dropTarget` is `{section, nextQuestion}`, as `moveQuestion` takes. */

export const startDrag = (editor, question, event) => {
  editor.draggedQuestion = question;
  event.dataTransfer.effectAllowed = 'move';
  event.dataTransfer.setData('application/x-walkdown-question', question.key);
  event.dataTransfer.setDragImage(
    event.currentTarget.closest('.question'),
    24,
    24,
  );
};

export const endDrag = editor => {
  editor.draggedQuestion = null;
  editor.dropTarget = null;
  editor.onViewChange();
};

export const updateDropTarget = (editor, section, event) => {
  if (!editor.draggedQuestion) {
    return;
  }
  event.preventDefault();
  const nextIndex = [
    ...event.currentTarget.querySelectorAll('.question'),
  ].findIndex(row => {
    const { top, height } = row.getBoundingClientRect();
    return event.clientY < top + height / 2;
  });
  const nextQuestion = section.questions[nextIndex];
  if (!isDropTarget(editor, section, nextQuestion)) {
    editor.dropTarget = { section, nextQuestion };
    editor.onViewChange();
  }
};

export const dropQuestion = (editor, event) => {
  if (editor.dropTarget) {
    event.preventDefault();
    const { section, nextQuestion } = editor.dropTarget;
    editor.moveQuestion(editor.draggedQuestion, section, nextQuestion);
    endDrag(editor);
  }
};

export const isDropTarget = ({ dropTarget }, section, nextQuestion) =>
  dropTarget?.section === section && dropTarget.nextQuestion === nextQuestion;
