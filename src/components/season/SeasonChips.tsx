import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SquadDocument } from '@/domain/schemas/squad';
import { VALUE_BASES, type ValueBasis } from '@/domain/stats/valueBasis';

import { useMetricChoices, useSubjectChoices } from './useChoices';
import type { ChoiceProps } from '../common/choice';
import { FilterChip } from '../common/FilterChip';

type ChipProps<Value> = Pick<ChoiceProps<Value>, 'value' | 'onChange'>;

/** Renders nothing in single mode, where the athlete is the only subject. */
export function SubjectChip({
    squadDocument,
    ...chipProps
}: ChipProps<string | null> & { squadDocument: SquadDocument }): ReactElement | null {
    const { t } = useTranslation();
    const choices = useSubjectChoices(squadDocument.players);
    if (squadDocument.squad.mode === 'single') {
        return null;
    }
    return <FilterChip label={t('season.subject')} choices={choices} testID="subject-filter" {...chipProps} />;
}

export function MetricChip(chipProps: ChipProps<string>): ReactElement {
    const { t } = useTranslation();
    const choices = useMetricChoices();
    return <FilterChip label={t('season.metric')} choices={choices} testID="metric-filter" {...chipProps} />;
}

export function BasisChip(chipProps: ChipProps<ValueBasis>): ReactElement {
    const { t } = useTranslation();
    const choices = VALUE_BASES.map((value) => ({ value, label: t(`season.bases.${value}`), testID: `basis-${value}` }));
    return <FilterChip label={t('season.basis')} choices={choices} testID="basis-filter" {...chipProps} />;
}
