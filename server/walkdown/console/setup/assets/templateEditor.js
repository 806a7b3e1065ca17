import { render } from 'lit-html';
import { DraftSession } from './templateEditor/DraftSession';
import { Editor } from './templateEditor/Editor';
import { parseContent, serializeContent } from './templateEditor/content';
import { renderEditor } from './templateEditor/views/editorView';

const root = document.getElementById('template-editor');
const page = JSON.parse(
  document.getElementById('template-editor-data').textContent,
);

const template = parseContent(page.content);
const renderPage = () => render(renderEditor(editor, session, page), root);

const session = new DraftSession({
  page,
  getContent: () => serializeContent(template),
  onChange: renderPage,
});
const editor = new Editor({
  template,
  onEdit: () => session.scheduleSave(),
  onViewChange: renderPage,
});

window.addEventListener('beforeunload', event => {
  if (session.hasUnsavedChanges) {
    event.preventDefault();
  }
});

renderPage();
if (page.revisionId === null) {
  editor.openQuestion(template.sections[0].questions[0]);
  editor.focusControl(template, 'name');
}
