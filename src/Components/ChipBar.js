import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../Theme/tokens';
import { formatNumber } from '../Utils/formatNumber';
import Chip from './Chip';

// Leaves part of the previous chip visible, which shows that the bar scrolls.
const SELECTED_CHIP_INSET = 96;

const ChipBar = ({
  options,
  value,
  onChange,
  style,
  ...accessibilityProps
}) => {
  const scrollRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(value) ?? 0;
    scrollRef.current.scrollTo({
      x: Math.max(0, chipOffset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [value, isMotionReduced, windowWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, style]}
      contentContainerStyle={styles.chips}
      {...accessibilityProps}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          label={
            option.count === undefined
              ? option.label
              : `${option.label} ${formatNumber(option.count)}`
          }
          icon={option.icon}
          isSelected={option.value === value}
          onLayout={event =>
            chipOffsetsRef.current.set(option.value, event.nativeEvent.layout.x)
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.gap,
  },
});

export default ChipBar;
