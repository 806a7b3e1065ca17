import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useFooterHeight } from '../Context/FooterHeightContext';

// Keeps the bottom of the focused field, and its error or counter, visible below the caret.
const CARET_MARGIN = 56;

/** Scrolls the focused field clear of the keyboard and of the footer above the keyboard. */
const FormScrollView = scrollViewProps => {
  const footerHeight = useFooterHeight();

  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
    />
  );
};

export default FormScrollView;
