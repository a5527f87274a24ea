import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Season, SquadDocument } from '@/domain/schemas/squad';
import { countSeasonMatches } from '@/domain/season/seasons';
import { routes } from '@/navigation/routes';
import { fixedColors } from '@/styles/colors';
import { radius, spacing } from '@/styles/dimensions';

import { useSelectedSeason } from './useSelectedSeason';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

/** A header button that shows the selected season and opens the list of seasons. */
export function SeasonPicker({ squadDocument }: { squadDocument: SquadDocument }): ReactElement {
    const { t } = useTranslation();
    const [season] = useSelectedSeason(squadDocument);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Touchable
                aria-label={`${t('squad.tabs.season')}: ${season.label}`}
                aria-expanded={isOpen}
                testID="season-picker"
                style={styles.button}
                onPress={() => setIsOpen(true)}
            >
                <AppText variant="label" tone="onHeader" numberOfLines={2} style={styles.label}>
                    {season.label}
                </AppText>
                <Icon name="chevron-down" tone="onHeader" />
            </Touchable>
            {isOpen && <SeasonSheet squadDocument={squadDocument} onClose={() => setIsOpen(false)} />}
        </>
    );
}

function SeasonSheet({ squadDocument, onClose }: { squadDocument: SquadDocument; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const [selectedSeason, setSelectedSeason] = useSelectedSeason(squadDocument);
    const { squad, seasons } = squadDocument;

    function openRoute(route: string): void {
        onClose();
        router.navigate(route);
    }

    function renderSeason({ id, label, isCurrent }: Season): ReactElement {
        const isSelected = id === selectedSeason.id;
        return (
            <View key={id} style={styles.row}>
                <ListRow
                    role="radio"
                    aria-checked={isSelected}
                    title={label}
                    description={t('common.counts.matches', { count: countSeasonMatches(squadDocument, id) })}
                    leading={
                        <Icon
                            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                            size={24}
                            tone={isSelected ? 'primary' : 'muted'}
                        />
                    }
                    trailing={isCurrent ? <Tag label={t('season.picker.current')} /> : null}
                    style={styles.season}
                    onPress={() => {
                        onClose();
                        setSelectedSeason(id);
                    }}
                />
                <IconButton
                    icon="pencil-outline"
                    tone="muted"
                    label={`${t('season.form.editTitle')}: ${label}`}
                    testID="edit-season"
                    onPress={() => openRoute(routes.editSeason(squad.id, id))}
                />
            </View>
        );
    }

    return (
        <Sheet title={t('season.picker.title')} onClose={onClose}>
            {seasons.map(renderSeason).reverse()}
            <AppButton
                variant="secondary"
                icon="plus"
                label={t('season.form.newTitle')}
                testID="add-season"
                style={styles.addButton}
                onPress={() => openRoute(routes.newSeason(squad.id))}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '40%',
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        borderRadius: radius.control,
        backgroundColor: fixedColors.headerControl,
    },
    label: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
    season: { flex: 1 },
    addButton: { marginTop: spacing.sm },
});
