import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { StatusView } from '../common/StatusView';

export function NoMatchesCard(): ReactElement {
    const { t } = useTranslation();
    return (
        <Card>
            <StatusView icon="chart-line" title={t('season.trend.emptyTitle')} message={t('season.trend.emptyMessage')} />
        </Card>
    );
}

export function NoMinutesCard(): ReactElement {
    const { t } = useTranslation();
    return (
        <Card>
            <StatusView icon="timer-outline" title={t('season.player.emptyTitle')} message={t('season.player.emptyMessage')} />
        </Card>
    );
}
