import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COURT_PATHS } from '@/domain/courtGeometry';
import { courtColors } from '@/styles/colors';

/** SVG elements in court coordinates (metres). */
export function CourtMarkings({ isFaint = false }: { isFaint?: boolean }): ReactElement {
    const color = isFaint ? courtColors.faintLine : courtColors.line;
    return (
        <>
            <Path d={COURT_PATHS.lines} fill="none" stroke={color} strokeWidth={0.15} />
            <Path d={COURT_PATHS.marks} fill={color} />
        </>
    );
}
