import { useState } from 'react';
import ChipBar from '../../Components/ChipBar';
import FloatingButton from '../../Components/FloatingButton';
import List from '../../Components/List';
import Screen from '../../Components/Screen';
import SearchPill from '../../Components/SearchPill';
import useToday from '../../Hooks/useToday';
import { useListInspectionsQuery } from '../../Store/inspectionEndpoints';
import { useListDueOccurrencesQuery } from '../../Store/templateEndpoints';
import { getItemKey, getItemType } from '../../Utils/sectionItems';
import DiscardDraftSheet from './DiscardDraftSheet';
import { buildFilterOptions, FILTERS } from './List/inspectionFilters';
import InspectionListItem from './List/InspectionListItem';
import { buildListItems, groupInspections } from './List/inspectionListItems';
import useMinuteClock from './List/useMinuteClock';
import useReopenInterruptedDraft from './List/useReopenInterruptedDraft';
import ResumeDraftSheet from './Pickers/ResumeDraftSheet';
import useInspectionStarter from './Pickers/useInspectionStarter';

const FIRST_USE_STATE = {
  icon: 'clipboard-outline',
  title: 'No inspections yet',
  message:
    "Pick a template and an account to start. You don't need a connection.",
};

const InspectionListScreen = ({ navigation }) => {
  const [filter, setFilter] = useState('notSynced');
  const [searchText, setSearchText] = useState('');
  const [draftToDiscard, setDraftToDiscard] = useState(null);
  const now = useMinuteClock();
  const today = useToday();
  const inspectionQuery = useListInspectionsQuery();
  const occurrenceQuery = useListDueOccurrencesQuery(today);
  const starter = useInspectionStarter(inspectionId =>
    navigation.navigate('InspectionForm', { inspectionId }),
  );
  useReopenInterruptedDraft();

  const { data: inspections = [] } = inspectionQuery;
  const { data: occurrences = [] } = occurrenceQuery;
  const hasRecords = inspections.length + occurrences.length > 0;
  const groups = groupInspections(inspections, occurrences, searchText);
  const items = buildListItems(groups, filter);
  const emptyState = hasRecords ? FILTERS[filter].empty : FIRST_USE_STATE;

  const newInspectionAction = {
    title: 'New inspection',
    icon: 'add',
    onPress: () => {
      navigation.navigate('TemplatePicker');
      // A filter or search left in place could hide the new inspection.
      setFilter('notSynced');
      setSearchText('');
    },
  };

  return (
    <Screen
      title="Inspections"
      headerContent={
        hasRecords && (
          <SearchPill
            placeholder="Search inspections"
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      {hasRecords && (
        <ChipBar
          aria-label="Status"
          options={buildFilterOptions(groups, filter)}
          value={filter}
          onChange={setFilter}
        />
      )}
      <List
        key={filter}
        hasFloatingButton={items.length > 0}
        data={items}
        extraData={now}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) => (
          <InspectionListItem
            item={item}
            onStart={starter.startInspection}
            onDiscard={setDraftToDiscard}
            onShowAllDue={() => setFilter('due')}
          />
        )}
        isLoading={inspectionQuery.isLoading || occurrenceQuery.isLoading}
        error={inspectionQuery.error ?? occurrenceQuery.error}
        onRetry={() => {
          inspectionQuery.refetch();
          occurrenceQuery.refetch();
        }}
        empty={{ ...emptyState, action: newInspectionAction }}
        searchText={hasRecords ? searchText : ''}
        onClearSearch={() => setSearchText('')}
      />
      {items.length > 0 && <FloatingButton {...newInspectionAction} />}
      <ResumeDraftSheet starter={starter} />
      <DiscardDraftSheet
        visible={draftToDiscard !== null}
        draft={draftToDiscard}
        onClose={() => setDraftToDiscard(null)}
      />
    </Screen>
  );
};

export default InspectionListScreen;
