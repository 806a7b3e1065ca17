import { Children, cloneElement } from 'react';
import { View } from 'react-native';

/** Joins its ListRow children into one card. */
const RowGroup = ({ children, ...viewProps }) => {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps}>
      {rows.map((row, index) =>
        cloneElement(row, {
          isFirst: index === 0,
          isLast: index === rows.length - 1,
        }),
      )}
    </View>
  );
};

export default RowGroup;
