import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getEventLocation, orientLocation } from '@/domain/match/location';
import { getPeriod } from '@/domain/match/matchTime';
import { selectMatch } from '@/state/live/liveSelectors';
import { spacing } from '@/styles/dimensions';

import type { EventDraftProps } from './useEventFields';
import { AttackDirectionLabel } from '../../court/AttackDirectionLabel';
import { useLiveSelector } from '../LiveMatchContext';
import { PanelHeading } from '../panels/Panel';
import { TappableCourt } from '../TappableCourt';

/** Shows the court as the user saw it in the drafted period. */
export function LocationField({ draft, onChange, width }: EventDraftProps & { width: number }): ReactElement {
    const { t } = useTranslation();
    const direction = useLiveSelector((state, matchId) => getPeriod(selectMatch(state, matchId), draft.period).attackDirection);
    const location = getEventLocation(draft);
    return (
        <View style={styles.field}>
            <View style={styles.heading}>
                <PanelHeading>{t('live.editor.location')}</PanelHeading>
                <AttackDirectionLabel direction={direction} variant="footnote" />
            </View>
            <TappableCourt
                width={width}
                markerLocation={location && orientLocation(location, direction)}
                testID="editor-court"
                onTap={(screenLocation) => onChange(orientLocation(screenLocation, direction))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { alignSelf: 'center', gap: spacing.xs },
    heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
