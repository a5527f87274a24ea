import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { type DataSummary, summarizeSquads } from '@/domain/backup/summary';
import type { SquadDocument } from '@/domain/schemas/squad';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import { UNDEFINED_VALUE_TEXT } from '@/i18n/valueFormatters';
import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const SUMMARY_FIELDS: (keyof DataSummary)[] = ['squadCount', 'playerCount', 'matchCount', 'lastKickoff'];

interface ImportPreviewProps {
    /** The squads of the backup. */
    squads: SquadDocument[];
    deviceSummary: DataSummary;
}

/** What the device holds beside what the backup holds. */
export function ImportPreview({ squads, deviceSummary }: ImportPreviewProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { formatDate } = useFormatters();
    const backupSummary = summarizeSquads(squads);
    const hasNewerDeviceMatch = (deviceSummary.lastKickoff ?? '') > (backupSummary.lastKickoff ?? '');

    function formatValue(value: DataSummary[keyof DataSummary]): string {
        return typeof value === 'string' ? formatDate(value, 'full') : String(value ?? UNDEFINED_VALUE_TEXT);
    }

    const rows = SUMMARY_FIELDS.map((field) => ({
        label: t(`settings.import.fields.${field}`),
        device: formatValue(deviceSummary[field]),
        backup: formatValue(backupSummary[field]),
    }));

    return (
        <>
            <View style={[styles.table, { backgroundColor: colors.background }]}>
                {squads.length > 0 && (
                    <AppText variant="subtitle" numberOfLines={2}>
                        {joinDetails(squads.map(({ squad }) => squad.name))}
                    </AppText>
                )}
                <View style={styles.row} aria-hidden>
                    <View style={styles.label} />
                    <AppText variant="footnote" tone="muted" style={styles.value}>
                        {t('settings.import.deviceColumn')}
                    </AppText>
                    <AppText variant="footnote" tone="muted" style={styles.value}>
                        {t('settings.import.backupColumn')}
                    </AppText>
                </View>
                {rows.map((row) => (
                    <Fragment key={row.label}>
                        <Divider bold />
                        <View accessible role="group" aria-label={t('settings.import.spokenRow', row)} style={styles.row}>
                            <AppText variant="caption" style={styles.label}>
                                {row.label}
                            </AppText>
                            <AppText variant="caption" tone="muted" style={styles.value}>
                                {row.device}
                            </AppText>
                            <AppText variant="labelSmall" style={styles.value}>
                                {row.backup}
                            </AppText>
                        </View>
                    </Fragment>
                ))}
            </View>
            {hasNewerDeviceMatch && (
                <View style={styles.warning}>
                    <Icon name="alert-outline" size={18} tone="warning" />
                    <AppText variant="label" tone="warning" style={styles.label}>
                        {t('settings.import.newerDeviceMatch')}
                    </AppText>
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    table: { borderRadius: radius.control, padding: spacing.md, paddingBottom: spacing.xs, marginVertical: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
    label: { flex: 1 },
    value: { flex: 1, textAlign: 'right' },
    warning: { flexDirection: 'row', gap: spacing.sm },
});
