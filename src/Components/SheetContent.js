import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { spacing } from '../Theme/tokens';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Text from './Text';

const SheetContent = ({
  title,
  icon,
  tone,
  fullHeight = false,
  onClose,
  children,
}) => {
  const scrollRef = useRef(null);

  // The keyboard can leave less room than the content needs. A sheet's field and buttons come last.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  // Android shrinks the sheet after keyboardDidShow.
  const handleLayout = () => {
    if (Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd();
    }
  };

  // A sheet is not a native modal, so screen readers do not report it.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const heading = (
    <Text role="heading" variant="title" style={styles.shrink}>
      {title}
    </Text>
  );

  if (fullHeight) {
    return (
      <View role="dialog" aria-label={title} style={styles.fill}>
        <View style={styles.titleBar}>
          {heading}
          <IconButton
            icon="close"
            iconSize={24}
            label="Cancel"
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    );
  }

  return (
    <View role="dialog" aria-label={title} style={styles.shrink}>
      <ScrollView
        ref={scrollRef}
        onLayout={handleLayout}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {icon && <IconTile icon={icon} tone={tone} />}
        {heading}
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.md },
});

export default SheetContent;
