import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../Theme/tokens';
import { formatNumber } from '../Utils/formatNumber';
import Chip from './Chip';
import { TAB_ROLE } from './tabRole';

/** Keeps the selected chip as near to the centre as the bar can scroll. */
const ChipBar = ({
  options,
  value,
  onChange,
  style,
  ...accessibilityProps
}) => {
  const scrollRef = useRef(null);
  const [centersByValue, setCentersByValue] = useState({});
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();
  const selectedCenter = centersByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, isMotionReduced, windowWidth]);

  const storeChipCenter = (chipValue, { x, width }) =>
    setCentersByValue(centers => ({ ...centers, [chipValue]: x + width / 2 }));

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
          role={TAB_ROLE}
          label={
            option.count === undefined
              ? option.label
              : `${option.label} ${formatNumber(option.count)}`
          }
          icon={option.icon}
          isSelected={option.value === value}
          onLayout={event =>
            storeChipCenter(option.value, event.nativeEvent.layout)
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
