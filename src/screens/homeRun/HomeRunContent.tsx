import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatLocality } from '../../components/ballparks/BallparkList';
import { Avatar, Card, Divider, Icon, IconButton, ListRow } from '../../components/common';
import { Scoreboard } from '../../components/homeRun/Scoreboard';
import { FieldMap } from '../../components/map/FieldMap';
import { MediaCarousel } from '../../components/media/MediaCarousel';
import { useReportableViewer } from '../../components/media/useReportableViewer';
import type { HomeRunDetail } from '../../state/api';
import { spacing } from '../../styles';
import { formatDate, GAME_TYPE_LABELS } from '../../utils/format';
import { useMapHeight } from '../../hooks/useMapHeight';
import { useOwnPlayer } from '../../hooks/useOwnPlayer';
import { useReportSheet } from '../../components/safety/useReportSheet';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';

const AVATAR_SIZE = 44;

export function HomeRunContent({ homeRun }: { homeRun: HomeRunDetail }): ReactElement {
    const { id, ballpark, date, displayName, gameType, media, playerId } = homeRun;
    const mapHeight = useMapHeight();
    const canReport = useOwnPlayer(playerId) === undefined;
    const { openReport, reportSheet } = useReportSheet();
    const player = { id: playerId, displayName };
    const { openViewer, renderReportButton, modals } = useReportableViewer({ items: media, player });
    const [isMapHidden, setIsMapHidden] = useState(false);

    const reportButton = canReport && (
        <IconButton
            variant="overlay"
            icon="flag-outline"
            label="Report this home run"
            onPress={() => openReport({ targetType: 'homeRun', targetId: id, noun: 'home run', player })}
        />
    );

    return (
        <View style={styles.container}>
            <FloatingHeader title={`${displayName} · ${homeRun.distanceFt} ft`} isOpaque={isMapHidden} action={reportButton} />
            <ScrollView
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - FLOATING_HEADER_HEIGHT)}
            >
                <FieldMap
                    animateLine
                    plate={{ lat: homeRun.plateLat, lng: homeRun.plateLng }}
                    landing={{ lat: homeRun.landLat, lng: homeRun.landLng }}
                    style={{ height: mapHeight }}
                />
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
                    <MediaCarousel items={media} onOpen={openViewer} renderAction={renderReportButton} />
                </View>
            </ScrollView>
            {reportSheet}
            {modals}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    details: { gap: spacing.md, padding: spacing.lg },
    ballparkIcon: { width: AVATAR_SIZE, alignItems: 'center' },
});
