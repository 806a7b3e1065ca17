import { useState } from 'react';
import usePendingAction from '../Hooks/usePendingAction';
import Button from './Button';
import ButtonRow from './ButtonRow';
import TextField from './TextField';

const CONFIRMATION_WORD = 'DELETE';

const ConfirmActions = ({
  destructive,
  confirmTitle,
  cancelTitle = 'Cancel',
  typedConfirmationLabel,
  onConfirm,
  onCancel,
}) => {
  const [typedText, setTypedText] = useState('');
  const [handleConfirm, isConfirming] = usePendingAction(onConfirm);
  const canConfirm =
    !typedConfirmationLabel ||
    typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <>
      {typedConfirmationLabel ? (
        <TextField
          label={typedConfirmationLabel}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      ) : null}
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          title={cancelTitle}
          onPress={onCancel}
        />
        <Button
          grow
          variant={destructive ? 'danger' : 'primary'}
          title={confirmTitle}
          disabled={!canConfirm}
          loading={isConfirming}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </>
  );
};

export default ConfirmActions;
