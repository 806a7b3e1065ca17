import { checkTextLength, TEXT_LIMITS } from '../../Domain/text';
import { shortenText } from '../../Utils/shortenText';
import { formatAllowedRange, formatAnswer } from './inspectionLabels';

const buildTitle = (question, templateName) => {
  const text = question.text.replace(/\s+/g, ' ');
  const isTooShort = checkTextLength(text, TEXT_LIMITS.title) === 'too_short';
  return shortenText(
    isTooShort ? `${text}: ${templateName}` : text,
    TEXT_LIMITS.title.max,
  );
};

const buildDescription = (question, answer) => {
  const allowedRange = formatAllowedRange(question);
  const lines = [
    question.text,
    `Answer: ${formatAnswer(question, answer)}`,
    allowedRange && `Allowed range: ${allowedRange}`,
    answer.note?.trim(),
  ];
  return lines.filter(Boolean).join('\n');
};

/** Builds the `prefill` parameter of the WorkOrderEdit route from a failed answer. */
export const buildWorkOrderPrefill = ({
  inspection,
  question,
  answer,
  photos,
}) => ({
  title: buildTitle(question, inspection.templateName),
  description: buildDescription(question, answer),
  accountId: inspection.accountId,
  sourceInspectionId: inspection.id,
  sourceQuestionId: question.id,
  sourceTemplateId: inspection.templateId,
  sourceTemplateName: inspection.templateName,
  photoIds: photos.map(photo => photo.id),
});
