import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { Position } from '../../domain';
import type { ReportCase } from '../../state/api';
import { createThemedStyles } from '../../styles';
import { BackHeader, Screen } from '../common';
import { FieldMap } from '../map/FieldMap';

type MappedHomeRun = NonNullable<ReportCase['homeRun']>;

export function getPinPositions({ plateLat, plateLng, landLat, landLng }: MappedHomeRun): { plate: Position; landing: Position } {
    return { plate: { lat: plateLat, lng: plateLng }, landing: { lat: landLat, lng: landLng } };
}

/** A full-screen map on which a reviewer can zoom in on each pin. */
export function MapModal({ homeRun, onClose }: { homeRun: MappedHomeRun; onClose: () => void }): ReactElement {
    const styles = useStyles();
    const title = `${homeRun.displayName} · ${homeRun.distanceFt} ft`;

    return (
        <Modal aria-label={title} animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <SafeAreaProvider>
                <Screen header={<BackHeader title={title} preserveCase backIcon="close" backLabel="Close" onBack={onClose} />}>
                    <SafeAreaView edges={['bottom']} style={styles.frame}>
                        <FieldMap {...getPinPositions(homeRun)} isInteractive style={styles.map} />
                    </SafeAreaView>
                </Screen>
            </SafeAreaProvider>
        </Modal>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    frame: { flex: 1, backgroundColor: colors.header },
    map: { flex: 1 },
}));
