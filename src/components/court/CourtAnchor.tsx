import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COURT_BOUNDS, getCourtPoint } from '@/domain/courtGeometry';
import type { CourtLocation } from '@/domain/match/location';

interface CourtAnchorProps {
    location: CourtLocation;
    /** The side of the square that holds children, in points. */
    size?: number;
    children: ReactNode;
}

/** Centres children on location, within a view that has the bounds of the court. */
export function CourtAnchor({ location, size = 64, children }: CourtAnchorProps): ReactElement {
    const point = getCourtPoint(location);
    const left = ((point.x - COURT_BOUNDS.x) / COURT_BOUNDS.width) * 100;
    const top = ((point.y - COURT_BOUNDS.y) / COURT_BOUNDS.height) * 100;
    return (
        <View
            style={[
                styles.anchor,
                { left: `${left}%`, top: `${top}%`, width: size, height: size, marginLeft: -size / 2, marginTop: -size / 2 },
            ]}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
