import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasOutcome } from '@/domain/actionTypes';
import { getEventLocation } from '@/domain/match/location';
import type { MatchEvent, Outcome } from '@/domain/schemas/match';
import type { IconName } from '@/styles/actionAppearance';
import { fixedColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { AttackDirectionLabel } from '../court/AttackDirectionLabel';
import { Court } from '../court/Court';
import { CourtAnchor } from '../court/CourtAnchor';

const OUTCOMES: Outcome[] = ['goal', 'on_target', 'off_target', 'blocked', 'none'];
const MISS_COLORS = { fill: fixedColors.onAccent, color: fixedColors.onColor };
const MARKERS: Record<Outcome, { icon: IconName; fill: string; color: string }> = {
    goal: { icon: 'soccer', fill: fixedColors.accent, color: fixedColors.onAccent },
    on_target: { icon: 'circle-medium', fill: fixedColors.onColor, color: fixedColors.onAccent },
    off_target: { icon: 'close', ...MISS_COLORS },
    blocked: { icon: 'minus', ...MISS_COLORS },
    none: { icon: 'help', ...MISS_COLORS },
};

/** Renders nothing when events holds no shot. */
export function ShotMapCard({ events }: { events: readonly MatchEvent[] }): ReactElement | null {
    const { t } = useTranslation();
    const shots = events.filter((event) => hasOutcome(event.actionTypeId));
    if (shots.length === 0) {
        return null;
    }
    const groups = OUTCOMES.flatMap((outcome) => {
        const outcomeShots = shots.filter((shot) => shot.outcome === outcome);
        const name = outcome === 'none' ? t('report.shotMap.noOutcome') : t(`common.outcomes.${outcome}`);
        return outcomeShots.length > 0 ? [{ outcome, outcomeShots, label: `${name}: ${outcomeShots.length}` }] : [];
    });
    // Reversed so that goals are drawn on top.
    const markers = groups
        .flatMap(({ outcomeShots }) => outcomeShots)
        .reverse()
        .map((shot) => {
            const location = getEventLocation(shot);
            return (
                location && (
                    <CourtAnchor key={shot.id} location={location}>
                        <ShotMarker outcome={shot.outcome} />
                    </CourtAnchor>
                )
            );
        });
    const unlocatedCount = markers.filter((marker) => marker === null).length;
    return (
        <Card title={t('report.shotMap.title')} aside={<AttackDirectionLabel />}>
            <Court
                hasFaintLines
                summary={[t('report.shotMap.title'), ...groups.map(({ label }) => label)].join('. ')}
                overlay={markers}
            />
            <View style={styles.legend}>
                {groups.map(({ outcome, label }) => (
                    <View key={outcome} aria-hidden style={styles.legendItem}>
                        <ShotMarker outcome={outcome} />
                        <Caption>{label}</Caption>
                    </View>
                ))}
                {unlocatedCount > 0 && <Caption>{t('common.court.withoutLocation', { count: unlocatedCount })}</Caption>}
            </View>
        </Card>
    );
}

function ShotMarker({ outcome }: { outcome: Outcome }): ReactElement {
    const { icon, fill, color } = MARKERS[outcome];
    return (
        <View style={[styles.marker, { backgroundColor: fill, borderColor: color }]}>
            <Icon name={icon} size={13} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    marker: { width: 18, height: 18, borderRadius: radius.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.sm },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
