import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatLocality } from '../../components/ballparks/BallparkList';
import { Avatar, Card, Divider, Icon, IconButton, ListRow } from '../../components/common';
import { Scoreboard } from '../../components/homeRun/Scoreboard';
import { FieldMap } from '../../components/map/FieldMap';
import { MediaCarousel } from '../../components/media/MediaCarousel';
import type { HomeRunDetail, MediaItem } from '../../state/api';
import { spacing } from '../../styles';
import { formatDate, GAME_TYPE_LABELS } from '../../utils/format';
import { navigateBack } from '../../utils/navigateBack';
import { useMapHeight } from '../../hooks/useMapHeight';
import { useOwnPlayer } from '../../hooks/useOwnPlayer';
import { useReportSheet } from '../../components/safety/useReportSheet';

const AVATAR_SIZE = 44;

export function HomeRunContent({ homeRun }: { homeRun: HomeRunDetail }): ReactElement {
    const { id, ballpark, date, displayName, gameType, media, playerId } = homeRun;
    const mapHeight = useMapHeight();
    const canReport = useOwnPlayer(playerId) === undefined;
    const { openReport, reportSheet } = useReportSheet();
    const player = { id: playerId, displayName };

    const renderMediaAction = (item: MediaItem): ReactElement => (
        <IconButton
            variant="overlay"
            icon="flag-outline"
            label={`Report this ${item.kind}`}
            onPress={() => openReport({ targetType: 'media', targetId: item.id, noun: item.kind, player })}
        />
    );

    return (
        <>
            <ScrollView>
                <FieldMap
                    animateLine
                    plate={{ lat: homeRun.plateLat, lng: homeRun.plateLng }}
                    landing={{ lat: homeRun.landLat, lng: homeRun.landLng }}
                    style={{ height: mapHeight }}
                />
                <IconButton variant="overlay" icon="arrow-left" label="Back" onPress={navigateBack} style={styles.back} />
                {canReport && (
                    <IconButton
                        variant="overlay"
                        icon="flag-outline"
                        label="Report this home run"
                        onPress={() => openReport({ targetType: 'homeRun', targetId: id, noun: 'home run', player })}
                        style={styles.report}
                    />
                )}
                <Scoreboard homeRun={homeRun} />
                <View style={styles.details}>
                    <Card flush>
                        <ListRow
                            leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
                            title={displayName}
                            subtitle={`${GAME_TYPE_LABELS[gameType]} · ${formatDate(date)}`}
                            onPress={() => router.push(`/players/${playerId}`)}
                        />
                        <Divider />
                        <ListRow
                            leading={
                                <View style={styles.ballparkIcon}>
                                    <Icon name="baseball-diamond-outline" size={28} color="textMuted" />
                                </View>
                            }
                            title={ballpark.name}
                            subtitle={formatLocality(ballpark)}
                            onPress={() => router.push(`/ballparks/${ballpark.id}`)}
                        />
                    </Card>
                    <MediaCarousel items={media} renderAction={canReport ? renderMediaAction : undefined} />
                </View>
            </ScrollView>
            {reportSheet}
        </>
    );
}

const styles = StyleSheet.create({
    back: { position: 'absolute', top: spacing.md, left: spacing.lg },
    report: { position: 'absolute', top: spacing.md, right: spacing.lg },
    details: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
    ballparkIcon: { width: AVATAR_SIZE, alignItems: 'center' },
});
