import { useToast } from '../../components/common';
import { type AccountUpdate, useUpdateAccountMutation } from '../../state/api';
import { getErrorText } from '../../utils/errorText';

/** Saves a setting and reports a failure. The second element holds the values being saved, for an immediate response. */
export function useAccountUpdate(): [saveAccount: (update: AccountUpdate) => Promise<boolean>, pending: AccountUpdate | undefined] {
    const showToast = useToast();
    const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();

    async function saveAccount(accountUpdate: AccountUpdate): Promise<boolean> {
        const { error } = await updateAccount({ accountUpdate });
        if (error) {
            showToast(getErrorText(error), { tone: 'danger' });
        }
        return !error;
    }

    return [saveAccount, isLoading ? originalArgs?.accountUpdate : undefined];
}
