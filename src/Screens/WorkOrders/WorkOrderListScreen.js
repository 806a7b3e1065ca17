import { useCallback, useEffect, useRef, useState } from 'react';
import ChipBar from '../../Components/ChipBar';
import FloatingButton from '../../Components/FloatingButton';
import List from '../../Components/List';
import Screen from '../../Components/Screen';
import SearchPill from '../../Components/SearchPill';
import usePagedList from '../../Hooks/usePagedList';
import useToday from '../../Hooks/useToday';
import {
  useCountWorkOrdersQuery,
  useListWorkOrdersInfiniteQuery,
} from '../../Store/workOrderEndpoints';
import { describeEmptyList, FILTERS } from './List/filters';
import WorkOrderCard from './List/WorkOrderCard';

const getWorkOrderKey = workOrder => workOrder.id;

const WorkOrderListScreen = ({ navigation }) => {
  const today = useToday();
  const listRef = useRef(null);
  const [filter, setFilter] = useState('assignedToMe');
  const [searchText, setSearchText] = useState('');
  const listProps = usePagedList(
    useListWorkOrdersInfiniteQuery({ filter, searchText }),
  );
  const countQuery = useCountWorkOrdersQuery({ searchText });
  const countsByFilter = countQuery.data ?? {};
  const error = listProps.error ?? countQuery.error;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter, searchText]);

  const retryQueries = () => {
    listProps.onRetry();
    countQuery.refetch();
  };

  const openNewWorkOrderForm = () => {
    navigation.navigate('WorkOrderEdit');
    // A search left in place could hide the new order.
    setSearchText('');
  };

  const renderWorkOrder = useCallback(
    ({ item }) => (
      <WorkOrderCard
        workOrder={item}
        onPress={() =>
          navigation.navigate('WorkOrderDetail', { workOrderId: item.id })
        }
      />
    ),
    [navigation],
  );

  return (
    <Screen
      title="Work Orders"
      headerContent={
        <SearchPill
          placeholder="Search title, number or account"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <ChipBar
        aria-label="Filter work orders"
        options={FILTERS.map(option => ({
          ...option,
          count: countsByFilter[option.value],
        }))}
        value={filter}
        onChange={setFilter}
      />
      <List
        {...listProps}
        ref={listRef}
        isLoading={listProps.isLoading || countQuery.isLoading}
        error={error}
        onRetry={retryQueries}
        extraData={today}
        keyExtractor={getWorkOrderKey}
        renderItem={renderWorkOrder}
        empty={describeEmptyList({
          filter,
          searchText,
          totalCount: countsByFilter.all,
          onShowAll: () => setFilter('all'),
        })}
        // When only the filter hides the matches, `empty` offers them in place of "No matches".
        searchText={countsByFilter.all > 0 ? '' : searchText}
        onClearSearch={() => setSearchText('')}
        hasFloatingButton
      />
      {!error && (
        <FloatingButton
          title="New"
          aria-label="New work order"
          onPress={openNewWorkOrderForm}
        />
      )}
    </Screen>
  );
};

export default WorkOrderListScreen;
