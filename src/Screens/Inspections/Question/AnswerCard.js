import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import PhotoStrip from '../../../Components/Photos/PhotoStrip';
import Text from '../../../Components/Text';
import { radius, spacing } from '../../../Theme/tokens';
import AnswerValue from './AnswerValue';
import QuestionFrame from './QuestionFrame';
import WorkOrderActions from './WorkOrderActions';

/** A question of a completed inspection. */
const AnswerCard = ({ inspectionId, question, answer, details }) => {
  const styles = useStyles();
  const note = answer.note?.trim();

  return (
    <QuestionFrame text={question.text}>
      <AnswerValue question={question} answer={answer} />
      {note ? (
        <Text selectable style={styles.note}>
          {note}
        </Text>
      ) : null}
      <PhotoStrip
        isUploadStateVisible
        ownerType="answer"
        photos={details.photos}
      />
      <WorkOrderActions
        inspectionId={inspectionId}
        question={question}
        answer={answer}
        details={details}
      />
    </QuestionFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
}));

export default memo(AnswerCard);
