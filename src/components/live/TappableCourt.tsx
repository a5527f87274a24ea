import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { COURT_ASPECT_RATIO, COURT_BOUNDS, COURT_MARGIN, getLocationInBounds } from '@/domain/courtGeometry';
import type { CourtLocation } from '@/domain/match/location';
import { courtColors, fixedColors } from '@/styles/colors';

import { useTapFilter } from './useTapFilter';
import { Court } from '../court/Court';
import { CourtAnchor } from '../court/CourtAnchor';

/** A finger may rest on the court while the observer watches the play. */
const MAX_TAP_DURATION_MS = 5000;

interface TappableCourtProps {
    width: number;
    /** This and the location given to onTap are as seen on the screen, whatever the attacking direction. */
    markerLocation: CourtLocation | null;
    testID: string;
    onTap: (screenLocation: CourtLocation) => void;
}

export function TappableCourt({ width, markerLocation, testID, onTap }: TappableCourtProps): ReactElement {
    const { t } = useTranslation();
    const filterTap = useTapFilter();
    const height = width / COURT_ASPECT_RATIO;
    const tapGesture = Gesture.Tap()
        .withTestId(testID)
        .maxDuration(MAX_TAP_DURATION_MS)
        .runOnJS(true)
        .onEnd(({ x, y, absoluteX, absoluteY }, isSuccessful) => {
            if (isSuccessful && filterTap(absoluteX, absoluteY)) {
                onTap(getLocationInBounds(x / width, y / height));
            }
        });
    return (
        <GestureDetector gesture={tapGesture}>
            <View collapsable={false} testID={`${testID}-bounds`} style={{ width, height }}>
                <Court summary={t('live.court')} />
                <View testID={testID} style={[StyleSheet.absoluteFill, { margin: (width * COURT_MARGIN) / COURT_BOUNDS.width }]} />
                {markerLocation && (
                    <View style={[StyleSheet.absoluteFill, styles.markerLayer]}>
                        <CourtAnchor key={`${markerLocation.x},${markerLocation.y}`} location={markerLocation}>
                            <Animated.View entering={ZoomIn.duration(120)} testID={`${testID}-marker`} style={styles.halo}>
                                <View style={styles.marker} />
                            </Animated.View>
                        </CourtAnchor>
                    </View>
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    markerLayer: { pointerEvents: 'none' },
    halo: { padding: 8, borderRadius: 16, backgroundColor: courtColors.markerHalo },
    marker: {
        width: 16,
        height: 16,
        borderRadius: 8,
        borderWidth: 2,
        borderColor: fixedColors.onColor,
        backgroundColor: fixedColors.accent,
    },
});
