import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COURT_PATHS } from '@/domain/courtGeometry';
import { courtColors } from '@/styles/colors';

import { CourtCanvas, type CourtCanvasProps } from './CourtCanvas';
import { CourtMarkings } from './CourtMarkings';

interface CourtProps extends Omit<CourtCanvasProps, 'floorColor'> {
    hasFaintLines?: boolean;
}

/** The blue futsal court. children are drawn over the markings. */
export const Court = memo(function Court({ hasFaintLines, children, ...canvasProps }: CourtProps): ReactElement {
    return (
        <CourtCanvas floorColor={courtColors.floor} {...canvasProps}>
            <Path d={COURT_PATHS.areas} fill={courtColors.area} />
            <CourtMarkings isFaint={hasFaintLines} />
            {children}
        </CourtCanvas>
    );
});
