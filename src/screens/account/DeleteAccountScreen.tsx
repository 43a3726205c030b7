import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
    ActionBar,
    BackHeader,
    Button,
    Card,
    IconText,
    OfflineBanner,
    Screen,
    Text,
    TextField,
    useToast,
} from '../../components/common';
import { usePlayers } from '../../hooks/usePlayers';
import { useDeleteAccountMutation } from '../../state/api';
import { deleteAccountDrafts } from '../../state/drafts/draftPersistence';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { sessionEnded } from '../../state/session/sessionSlice';
import { spacing } from '../../styles';
import { getErrorText } from '../../utils/errorText';
import { formatCount } from '../../utils/format';

const CONFIRMATION_WORD = 'DELETE';
const MAX_LISTED_NAME_COUNT = 4;

function describePlayers(firstNames: string[]): string {
    if (firstNames.length === 0) {
        return 'Any players and their cards';
    }
    const subject = firstNames.length > MAX_LISTED_NAME_COUNT ? formatCount(firstNames.length, 'player') : firstNames.join(', ');
    return `Profiles and cards for ${subject}`;
}

export function DeleteAccountScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const account = useAppSelector(selectAccount);
    const firstNames = usePlayers().currentData?.map((player) => player.firstName) ?? [];
    const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
    const [typedText, setTypedText] = useState('');

    // Ending the session removes this protected route, so no navigation follows.
    async function submitDeletion(): Promise<void> {
        const result = await deleteAccount();
        if (!result.error && account) {
            void dispatch(deleteAccountDrafts(account.id));
            dispatch(sessionEnded({ reason: 'signedOut' }));
            showToast('Your account was deleted.');
        }
    }

    const header = (
        <>
            <BackHeader title="Delete Account" />
            <OfflineBanner message="You'll need a connection to delete your account." />
        </>
    );
    const footer = (
        <ActionBar>
            <Button
                variant="dangerFilled"
                label="Delete my account"
                disabled={typedText.trim() !== CONFIRMATION_WORD}
                busy={isLoading}
                onPress={submitDeletion}
            />
        </ActionBar>
    );

    return (
        <Screen scroll header={header} footer={footer}>
            <Card style={styles.losses}>
                <Text role="heading" variant="title">
                    What you&apos;ll lose for good
                </Text>
                <IconText icon="account-group-outline" iconColor="danger" color="text">
                    {describePlayers(firstNames)}
                </IconText>
                <IconText icon="trophy-outline" iconColor="danger" color="text">
                    Every home run, rank, photo and video
                </IconText>
                <IconText icon="clipboard-text-outline" iconColor="danger" color="text">
                    Your drafts, witness requests and reports
                </IconText>
            </Card>
            <TextField
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                value={typedText}
                onChangeText={setTypedText}
                error={error && getErrorText(error)}
                hint="Everything leaves Big Fly right away, and is erased from our servers within 30 days."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    losses: { gap: spacing.md },
});
