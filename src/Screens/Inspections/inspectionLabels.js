import { hasAllowedRange, isAnswered } from '../../Domain/answerRules';
import {
  getLocaleDecimalSeparator,
  MAX_DIGIT_COUNT,
} from '../../Domain/numberParsing';
import { formatCount, formatNumber } from '../../Utils/formatNumber';

export const SYNC_STATE_BY_STATUS = {
  completed: 'pending',
  syncError: 'failed',
  synced: 'synced',
};

export const formatProgress = (answeredCount, questionCount) =>
  `${formatNumber(answeredCount)} of ${formatNumber(questionCount)} answered`;

const formatMeasurement = (value, unit) => {
  const number = String(value).replace('.', getLocaleDecimalSeparator());
  return unit ? `${number} ${unit}` : number;
};

/** Returns text such as "1 to 5 °C", or null if the question accepts any number. */
export const formatAllowedRange = question => {
  const { minValue = null, maxValue = null, unit } = question;
  if (!hasAllowedRange(question)) {
    return null;
  }
  if (maxValue === null) {
    return `${formatMeasurement(minValue, unit)} or above`;
  }
  if (minValue === null) {
    return `${formatMeasurement(maxValue, unit)} or below`;
  }
  return `${formatMeasurement(minValue)} to ${formatMeasurement(maxValue, unit)}`;
};

export const formatAnswer = (question, answer) => {
  if (!isAnswered(question, answer)) {
    return 'Not answered';
  }
  if (answer.na) {
    return 'N/A';
  }
  switch (question.type) {
    case 'yesNo':
      return answer.value ? 'Yes' : 'No';
    case 'score':
      return `${answer.value} out of ${question.maxScore}`;
    case 'number':
      return formatMeasurement(answer.value, question.unit);
    case 'photo':
      return formatCount(answer.photoCount, 'photo');
    default:
      return answer.value;
  }
};

export const describeNumberError = (errorCode, inputText) => {
  switch (errorCode) {
    case 'number_ambiguous': {
      const parts = inputText.trim().split(/[.,]/);
      return `This can be read two ways. Type ${parts.join('')} or ${parts.join(getLocaleDecimalSeparator())}.`;
    }
    case 'number_too_long':
      return `Use ${MAX_DIGIT_COUNT} digits or fewer.`;
    default:
      return `Enter a number, such as ${formatMeasurement(2.5)} or -18.`;
  }
};

// A work order has no number until the site has received it.
export const describeCreatedWorkOrder = ({ number }) =>
  number ? `Work order created · ${number}` : 'Work order created';

export const describeOpenWorkOrder = ({ number }) =>
  `${number ?? 'A work order'} is still open`;
