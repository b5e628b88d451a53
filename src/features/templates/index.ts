export { QuestionFormSheet } from './QuestionFormSheet';
export { TemplateEditorScreen } from './TemplateEditorScreen';
export { TemplatesScreen } from './TemplatesScreen';
export { useTemplatePicker } from './useTemplatePicker';
