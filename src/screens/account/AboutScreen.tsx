import Constants from 'expo-constants';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { BackHeader, Card, Divider, Icon, type IconName, ListRow, Screen, SectionHeader, Text } from '../../components/common';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { spacing } from '../../styles';

interface WebLink {
    title: string;
    subtitle?: string;
    icon: IconName;
    url: string;
}

const POLICY_LINKS: WebLink[] = [
    { title: 'Contact us', icon: 'email-outline', url: '/contact' },
    { title: 'Remove my child', subtitle: 'If someone else posted them', icon: 'account-remove-outline', url: '/removal-request' },
    { title: 'Child safety', icon: 'shield-check-outline', url: '/child-safety' },
    { title: 'Privacy Policy', icon: 'lock-outline', url: '/privacy' },
    { title: 'Terms of Use', icon: 'file-document-outline', url: '/terms' },
];

const CREDIT_LINKS: WebLink[] = [
    {
        title: 'Ballpark locations',
        subtitle: '© OpenStreetMap contributors, Open Database License',
        icon: 'map-marker-outline',
        url: 'https://www.openstreetmap.org/copyright',
    },
    {
        title: 'Satellite maps',
        subtitle: 'Google Maps',
        icon: 'satellite-variant',
        url: 'https://maps.google.com/help/terms_maps/',
    },
    {
        title: 'Typefaces',
        subtitle: 'Barlow and Inter, SIL Open Font License',
        icon: 'format-font',
        url: 'https://openfontlicense.org',
    },
    {
        title: 'Icons',
        subtitle: 'Material Design Icons by Pictogrammers, Apache License 2.0',
        icon: 'shape-outline',
        url: 'https://pictogrammers.com/docs/general/license/',
    },
];

function LinkSection({ title, links }: { title: string; links: WebLink[] }): ReactElement {
    const openWebPage = useOpenWebPage();

    return (
        <View style={styles.section}>
            <SectionHeader title={title} />
            <Card flush>
                {links.map(({ url, ...row }, index) => (
                    <Fragment key={url}>
                        {index > 0 && <Divider />}
                        <ListRow
                            {...row}
                            trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
                            onPress={() => openWebPage(url)}
                        />
                    </Fragment>
                ))}
            </Card>
        </View>
    );
}

export function AboutScreen(): ReactElement {
    return (
        <Screen scroll header={<BackHeader title="About" />}>
            <View style={styles.identity}>
                <EmptyArtwork name="field" size={88} />
                <View style={styles.identityText}>
                    <Text role="heading" variant="display" uppercase>
                        Big Fly
                    </Text>
                    <Text variant="bodySmall" color="textMuted">
                        Version {Constants.expoConfig?.version}
                    </Text>
                </View>
            </View>
            <Text color="textMuted">
                Measure youth home runs from home plate to where the ball first came down. We review every one before it reaches the
                leaderboards.
            </Text>
            <LinkSection title="Help and policies" links={POLICY_LINKS} />
            <LinkSection title="Credits" links={CREDIT_LINKS} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    identityText: { flex: 1 },
    section: { gap: spacing.sm },
});
