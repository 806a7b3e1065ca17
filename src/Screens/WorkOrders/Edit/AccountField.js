import { skipToken } from '@reduxjs/toolkit/query/react';
import { useController } from 'react-hook-form';
import BottomSheet from '../../../Components/BottomSheet';
import SelectField from '../../../Components/SelectField';
import useSheet from '../../../Hooks/useSheet';
import {
  useGetAccountQuery,
  useSearchAccountsInfiniteQuery,
} from '../../../Store/accountEndpoints';
import { formatAccountDetails } from '../../../Utils/formatAccountDetails';
import OptionSearchList from './OptionSearchList';

const ACCOUNT_ICON = 'business-outline';
const EMPTY_STATE = {
  icon: ACCOUNT_ICON,
  title: 'No accounts yet',
  message: 'Ask your administrator to add one on the site, then sync.',
};

const describeAccount = account => ({
  icon: ACCOUNT_ICON,
  title: account.name,
  subtitle: formatAccountDetails(account),
});

const AccountField = ({ control }) => {
  const sheet = useSheet();
  const { field, fieldState } = useController({
    control,
    name: 'accountId',
    rules: { required: 'Choose the account where the work is needed.' },
  });
  const { data: account } = useGetAccountQuery(field.value ?? skipToken);

  const selectAccount = ({ id }) => {
    field.onChange(id);
    sheet.close();
  };

  return (
    <>
      <SelectField
        required
        label="Account"
        icon={ACCOUNT_ICON}
        placeholder="Choose an account"
        value={account?.name}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <BottomSheet
        fullHeight
        title="Choose an account"
        visible={sheet.visible}
        onClose={sheet.close}
      >
        <OptionSearchList
          useSearchQuery={useSearchAccountsInfiniteQuery}
          describeOption={describeAccount}
          placeholder="Search accounts"
          empty={EMPTY_STATE}
          selectedId={field.value}
          onSelect={selectAccount}
        />
      </BottomSheet>
    </>
  );
};

export default AccountField;
