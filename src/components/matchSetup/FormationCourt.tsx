import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FORMATION_LOCATIONS } from '@/domain/courtGeometry';
import { getShirtLabel, getShortName } from '@/domain/match/participants';
import type { Player, Position } from '@/domain/schemas/squad';
import { courtColors, fixedColors } from '@/styles/colors';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Court } from '../court/Court';
import { CourtAnchor } from '../court/CourtAnchor';

const POSITIONS_FROM_BACK: Position[] = ['goalkeeper', 'defender', 'universal', 'winger', 'pivot'];
/** Holds the fifth starter while nobody is in goal. */
const OVERFLOW_LOCATION = { x: 0.21, y: 0.17 };

interface FormationCourtProps {
    starters: Player[];
    goalkeeperId: string | null;
    onPickGoalkeeper: (playerId: string) => void;
}

export function FormationCourt({ starters, goalkeeperId, onPickGoalkeeper }: FormationCourtProps): ReactElement {
    const { t } = useTranslation();
    const names = starters.map(({ name }) => name);
    const outfieldPlayers = starters.filter(({ id }) => id !== goalkeeperId);
    const playersByLocation = [
        starters.find(({ id }) => id === goalkeeperId),
        ...sort(outfieldPlayers, ({ position }) => POSITIONS_FROM_BACK.indexOf(position)),
    ];
    const locations =
        playersByLocation.length > FORMATION_LOCATIONS.length ? [...FORMATION_LOCATIONS, OVERFLOW_LOCATION] : FORMATION_LOCATIONS;

    const markers = locations.map((location, index) => {
        const player = playersByLocation.at(index);
        const isGoalkeeper = index === 0;
        return (
            <CourtAnchor key={index} location={location} size={68}>
                {player ? (
                    <Touchable
                        role="radio"
                        aria-checked={isGoalkeeper}
                        aria-label={t('squad.lineup.inGoal', { name: player.name })}
                        style={styles.player}
                        onPress={() => onPickGoalkeeper(player.id)}
                    >
                        <View
                            style={[styles.marker, { backgroundColor: isGoalkeeper ? fixedColors.onHeader : fixedColors.accent }]}
                        >
                            <AppText variant="numberSmall" tone="onAccent" maxFontScale={1}>
                                {getShirtLabel(player)}
                            </AppText>
                        </View>
                        <AppText variant="labelSmall" tone="onColor" numberOfLines={1} maxFontScale={1}>
                            {getShortName(player.name, names)}
                        </AppText>
                    </Touchable>
                ) : (
                    <View style={[styles.marker, styles.emptyMarker]}>
                        {isGoalkeeper && <Icon name="hand-back-right" size={16} tone="onColor" />}
                    </View>
                )}
            </CourtAnchor>
        );
    });
    return <Court hasFaintLines overlay={markers} />;
}

const styles = StyleSheet.create({
    player: { alignItems: 'center', maxWidth: '100%', marginTop: 16 },
    marker: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
    emptyMarker: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: courtColors.line, backgroundColor: courtColors.area },
});
