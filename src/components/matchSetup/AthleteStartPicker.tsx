import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLineupRole, type LineupRole, setLineupRole } from '@/domain/match/lineupSelection';

import type { LineupPickerProps } from './LineupPicker';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

export function AthleteStartPicker({ squadDocument, selection, onChange }: LineupPickerProps): ReactElement {
    const { t } = useTranslation();
    const [athlete] = squadDocument.players;
    const question = t('squad.lineup.athleteQuestion', { name: athlete.name });
    return (
        <Card title={question}>
            <SegmentedControl<LineupRole>
                label={question}
                choices={[
                    { value: 'starter', label: t('squad.lineup.athleteStarts') },
                    { value: 'bench', label: t('squad.lineup.athleteOnBench') },
                ]}
                value={getLineupRole(selection, athlete.id)}
                onChange={(role) => onChange(setLineupRole(selection, athlete.id, role))}
            />
            <Caption>{t('squad.lineup.athleteHint')}</Caption>
        </Card>
    );
}
