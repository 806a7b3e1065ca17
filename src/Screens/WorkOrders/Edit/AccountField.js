import { skipToken } from '@reduxjs/toolkit/query/react';
import { useController } from 'react-hook-form';
import {
  useGetAccountQuery,
  useSearchAccountsInfiniteQuery,
} from '../../../Store/accountEndpoints';
import { formatAccountDetails } from '../../../Utils/formatAccountDetails';
import SearchSelectField from './SearchSelectField';

const ACCOUNT_ICON = 'business-outline';

const ACCOUNT_PICKER = {
  title: 'Choose an account',
  placeholder: 'Search accounts',
  useSearchQuery: useSearchAccountsInfiniteQuery,
  describeOption: account => ({
    icon: ACCOUNT_ICON,
    title: account.name,
    subtitle: formatAccountDetails(account),
  }),
  empty: {
    icon: ACCOUNT_ICON,
    title: 'No accounts yet',
    message: 'Ask your administrator to add one on the site, then sync.',
  },
};

const AccountField = ({ control }) => {
  const { field, fieldState } = useController({
    control,
    name: 'accountId',
    rules: { required: 'Choose the account where the work is needed.' },
  });
  const { data: account } = useGetAccountQuery(field.value ?? skipToken);

  return (
    <SearchSelectField
      required
      label="Account"
      icon={ACCOUNT_ICON}
      placeholder="Choose an account"
      picker={ACCOUNT_PICKER}
      value={account?.name}
      error={fieldState.error?.message}
      selectedId={field.value}
      onSelect={({ id }) => field.onChange(id)}
    />
  );
};

export default AccountField;
