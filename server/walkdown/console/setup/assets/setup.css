@import './styles/pages.css';
@import './styles/importWizard.css';
@import './styles/editorLayout.css';
@import './styles/editorQuestions.css';
