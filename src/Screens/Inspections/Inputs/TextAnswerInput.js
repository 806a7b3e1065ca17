import { applyInputText, getInputText } from '../../../Domain/answerInput';
import LongTextField from './LongTextField';

const TextAnswerInput = ({ question, answer, onChange }) => (
  <LongTextField
    key={question.id}
    aria-label="Answer"
    placeholder={answer.na ? 'Not applicable' : 'Type your answer'}
    name="textAnswer"
    value={getInputText(answer)}
    onChangeText={text => onChange(applyInputText(question, answer, text))}
  />
);

export default TextAnswerInput;
