import { useState } from 'react';
import { StyleSheet } from 'react-native';
import List from '../../Components/List';
import ListRow from '../../Components/ListRow';
import Screen from '../../Components/Screen';
import SearchPill from '../../Components/SearchPill';
import usePagedList from '../../Hooks/usePagedList';
import { useSearchAccountsInfiniteQuery } from '../../Store/accountEndpoints';
import { useGetPreviousScoresQuery } from '../../Store/templateEndpoints';
import { spacing } from '../../Theme/tokens';
import { formatAccountDetails } from '../../Utils/formatAccountDetails';
import PreviousScore from './Pickers/PreviousScore';
import ResumeDraftSheet from './Pickers/ResumeDraftSheet';
import useInspectionStarter from './Pickers/useInspectionStarter';
import useSyncPrompt from './Pickers/useSyncPrompt';

const AccountPickerScreen = ({ navigation, route }) => {
  const { templateId } = route.params;
  const [searchText, setSearchText] = useState('');
  const accountList = usePagedList(
    useSearchAccountsInfiniteQuery({ searchText }),
  );
  const { data: previousScores = {} } = useGetPreviousScoresQuery(templateId);
  const syncPrompt = useSyncPrompt('accounts', 'business-outline');

  // The form replaces both pickers, so that going back from it leads to the list.
  const starter = useInspectionStarter(inspectionId => {
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [homeRoute, { name: 'InspectionForm', params: { inspectionId } }],
    });
  });

  const renderItem = ({ item: account, index }) => (
    <ListRow
      icon="business-outline"
      title={account.name}
      subtitle={formatAccountDetails(account)}
      isFirst={index === 0}
      isLast={index === accountList.data.length - 1}
      onPress={() =>
        starter.startInspection({ templateId, accountId: account.id })
      }
    >
      {previousScores[account.id] && (
        <PreviousScore {...previousScores[account.id]} />
      )}
    </ListRow>
  );

  return (
    <Screen
      title="Choose an account"
      subtitle="Step 2 of 2"
      back="arrow"
      headerContent={
        <SearchPill
          placeholder="Search accounts"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <List
        {...accountList}
        keyExtractor={account => account.id}
        renderItem={renderItem}
        empty={syncPrompt}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
        contentContainerStyle={styles.list}
      />
      <ResumeDraftSheet starter={starter} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.screen },
});

export default AccountPickerScreen;
