import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import List from '../../../Components/List';
import ListRow from '../../../Components/ListRow';
import SearchPill from '../../../Components/SearchPill';
import usePagedList from '../../../Hooks/usePagedList';
import { spacing } from '../../../Theme/tokens';

/**
 * The body of a picker sheet. `useSearchQuery` is an infinite query of `{searchText}`, and
 * `describeOption` returns the ListRow props of one of its rows.
 */
const OptionSearchList = ({
  useSearchQuery,
  describeOption,
  placeholder,
  empty,
  selectedId,
  onSelect,
}) => {
  const [searchText, setSearchText] = useState('');
  const listProps = usePagedList(useSearchQuery({ searchText }));

  const renderOption = ({ item, index }) => (
    <ListRow
      {...describeOption(item)}
      isSelected={item.id === selectedId}
      isFirst={index === 0}
      isLast={index === listProps.data.length - 1}
      onPress={() => onSelect(item)}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchPill
          onSurface
          placeholder={placeholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <List
        {...listProps}
        keyExtractor={option => option.id}
        renderItem={renderOption}
        empty={empty}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
        canRefresh={false}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});

export default OptionSearchList;
