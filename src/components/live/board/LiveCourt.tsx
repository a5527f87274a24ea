import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COURT_ASPECT_RATIO } from '@/domain/courtGeometry';
import type { CourtLocation } from '@/domain/match/location';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCurrentPeriod, selectIsClockRunning } from '@/state/live/liveSelectors';
import { selectPrompt } from '@/state/live/liveSlice';
import { pressCourt } from '@/state/live/loggingThunks';
import { actionColors, courtColors, liveColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { CourtControls } from './CourtControls';
import { CourtHint } from './CourtHint';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { AttackDirectionLabel } from '../../court/AttackDirectionLabel';
import { useLiveMatch, useLiveSelector } from '../LiveMatchContext';
import { TappableCourt } from '../TappableCourt';
import { useLiveLayout } from '../useLiveLayout';

const MARKER_DURATION_MS = 2000;
/** Keeps the corner labels inside the touchlines. */
const LABEL_INSET_RATIO = 0.042;

export function LiveCourt(): ReactElement {
    const dispatch = useAppDispatch();
    const { matchId } = useLiveMatch();
    const { courtWidth } = useLiveLayout();
    const [markerLocation, setMarkerLocation] = useState<CourtLocation | null>(null);

    useEffect(() => {
        if (!markerLocation) {
            return undefined;
        }
        const timeout = setTimeout(() => setMarkerLocation(null), MARKER_DURATION_MS);
        return () => clearTimeout(timeout);
    }, [markerLocation]);

    function logLocation(screenLocation: CourtLocation): void {
        if (dispatch(pressCourt(matchId, screenLocation))) {
            setMarkerLocation(screenLocation);
        }
    }

    return (
        <View style={styles.floor}>
            <TappableCourt width={courtWidth} markerLocation={markerLocation} testID="court" onTap={logLocation} />
            <CourtStatus />
            <CourtControls />
            <View style={styles.hintArea}>
                <CourtHint />
            </View>
        </View>
    );
}

/** An amber frame asks for a location. A stopped clock dims the court inside a red frame. */
function CourtStatus(): ReactElement {
    const { t } = useTranslation();
    const { attackDirection, hasStarted } = useLiveSelector(selectCurrentPeriod);
    const isRunning = useLiveSelector(selectIsClockRunning);
    const isLocationPrompted = useAppSelector((state) => selectPrompt(state)?.kind === 'location');
    const { courtWidth } = useLiveLayout();
    const isStopped = hasStarted && !isRunning;
    return (
        <View
            style={[
                StyleSheet.absoluteFill,
                styles.status,
                !isRunning && styles.dimmedStatus,
                isStopped && styles.stoppedStatus,
                isLocationPrompted && styles.promptedStatus,
            ]}
        >
            <View
                style={[
                    styles.labels,
                    attackDirection === 'right' && styles.reversedLabels,
                    { width: courtWidth, height: courtWidth / COURT_ASPECT_RATIO, padding: courtWidth * LABEL_INSET_RATIO },
                ]}
            >
                {hasStarted && <AttackDirectionLabel direction={attackDirection} variant="overline" tone="onColor" />}
                {isStopped && (
                    <View style={styles.stoppedTag}>
                        <Icon name="pause" size={18} tone="onColor" />
                        <AppText variant="bodyStrong" tone="onColor">
                            {t('live.clock.stopped')}
                        </AppText>
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    floor: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: courtColors.floor,
    },
    hintArea: { position: 'absolute', top: spacing.sm, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    status: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderColor: 'transparent',
        borderRadius: radius.control,
        pointerEvents: 'none',
    },
    labels: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
    reversedLabels: { flexDirection: 'row-reverse' },
    dimmedStatus: { backgroundColor: liveColors.backdrop },
    stoppedStatus: { borderColor: liveColors.negative },
    promptedStatus: { borderColor: liveColors.accent, backgroundColor: 'transparent' },
    stoppedTag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingVertical: 2,
        paddingLeft: spacing.xs,
        paddingRight: spacing.sm,
        borderRadius: radius.small,
        backgroundColor: actionColors.red.fill,
    },
});
