import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MatchFormValues } from '@/domain/forms/matchForm';
import { competitionSchema, venueSchema } from '@/domain/schemas/match';
import type { Season } from '@/domain/schemas/squad';

import { Card } from '../common/Card';
import { ChoiceField } from '../forms/ChoiceField';
import { DateTimeField } from '../forms/DateTimeField';
import { TextField } from '../forms/TextField';

interface MatchDetailsCardProps {
    control: Control<MatchFormValues>;
    /** The seasons that the match can move to. The field shows when there are two or more. */
    seasons: readonly Season[];
}

export function MatchDetailsCard({ control, seasons }: MatchDetailsCardProps): ReactElement {
    const { t } = useTranslation();
    const venues = venueSchema.options.map((value) => ({ value, label: t(`common.venues.${value}`) }));
    const competitions = competitionSchema.options.map((value) => ({ value, label: t(`common.competitions.${value}`) }));
    const seasonChoices = seasons.map(({ id, label }) => ({ value: id, label }));
    return (
        <Card>
            <TextField
                control={control}
                name="details.opponent"
                label={t('squad.matchForm.opponent')}
                autoCapitalize="words"
                testID="opponent-input"
            />
            <DateTimeField control={control} name="details.kickoff" label={t('squad.matchForm.kickoff')} />
            <ChoiceField control={control} name="details.venue" label={t('squad.matchForm.venue')} choices={venues} />
            <ChoiceField
                control={control}
                name="details.competition"
                label={t('squad.matchForm.competition')}
                choices={competitions}
            />
            {seasons.length > 1 && (
                <ChoiceField control={control} name="details.seasonId" label={t('squad.tabs.season')} choices={seasonChoices} />
            )}
        </Card>
    );
}
