import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LineupRole } from '@/domain/match/lineupSelection';
import type { Player } from '@/domain/schemas/squad';
import { radius, spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { PlayerBadge } from '../common/PlayerBadge';

interface LineupRowProps {
    player: Player;
    lineupRole: LineupRole;
    onChange: (lineupRole: LineupRole) => void;
}

/** Pressing the row toggles starter; the button at its end toggles absent. */
export function LineupRow({ player, lineupRole, onChange }: LineupRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const isStarter = lineupRole === 'starter';
    const isAbsent = lineupRole === 'absent';
    const backgroundColor = { starter: colors.accent, bench: colors.control, absent: 'transparent' }[lineupRole];
    return (
        <View style={styles.row}>
            <ListRow
                role="checkbox"
                aria-checked={isStarter}
                title={player.name}
                titleTone={isAbsent ? 'muted' : 'text'}
                description={t(`common.positions.${player.position}`)}
                testID={`lineup-player-${player.number}`}
                style={styles.player}
                leading={<PlayerBadge player={player} />}
                trailing={
                    <View style={[styles.pill, { backgroundColor }]}>
                        <AppText variant="label" tone={isStarter ? 'onAccent' : 'muted'}>
                            {t(`squad.lineup.roles.${lineupRole}`)}
                        </AppText>
                    </View>
                }
                onPress={() => onChange(isStarter ? 'bench' : 'starter')}
            />
            <IconButton
                icon={isAbsent ? 'account-off' : 'account-off-outline'}
                tone={isAbsent ? 'negative' : 'muted'}
                label={t(isAbsent ? 'squad.lineup.markPresent' : 'squad.lineup.markAbsent', { name: player.name })}
                testID={`absent-player-${player.number}`}
                onPress={() => onChange(isAbsent ? 'bench' : 'absent')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
    player: { flex: 1 },
    pill: { minWidth: 72, alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radius.pill },
});
