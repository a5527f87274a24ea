import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { COURT_ASPECT_RATIO, COURT_VIEW_BOX } from '@/domain/courtGeometry';
import { radius } from '@/styles/dimensions';

export interface CourtCanvasProps {
    floorColor: string;
    /** The spoken summary. Without it the drawing is decorative. */
    summary?: string;
    /** Views drawn over the SVG, usually CourtAnchor elements. */
    overlay?: ReactNode;
    /** SVG elements in court coordinates (metres). */
    children?: ReactNode;
}

/** A drawing surface with the proportions of the court, as wide as its parent. */
export function CourtCanvas({ floorColor, summary, overlay, children }: CourtCanvasProps): ReactElement {
    const hasSummary = summary !== undefined;
    return (
        <View
            accessible={hasSummary}
            role={hasSummary ? 'img' : undefined}
            aria-label={summary}
            style={[styles.canvas, { backgroundColor: floorColor }]}
        >
            <Svg width="100%" height="100%" viewBox={COURT_VIEW_BOX} style={StyleSheet.absoluteFill}>
                {children}
            </Svg>
            {overlay}
        </View>
    );
}

const styles = StyleSheet.create({
    canvas: { width: '100%', aspectRatio: COURT_ASPECT_RATIO, borderRadius: radius.control, overflow: 'hidden' },
});
