import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Icon from '../Components/Icon';
import { TAB_ROLE } from '../Components/tabRole';
import Text from '../Components/Text';
import Touchable from '../Components/Touchable';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '../Theme/tokens';

const TabBarItem = ({ label, icon, badge, isSelected, onPress }) => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={badge ? `${label}, ${badge.description}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="tag"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {badge && (
        <View style={styles.badge}>
          <Text variant="tag" color="onAccent" allowFontScaling={false}>
            {badge.text}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 19,
    height: 19,
    marginLeft: 5,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));

export default TabBarItem;
