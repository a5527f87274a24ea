import type { SquadDocument } from '@/domain/schemas/squad';
import { createSeason, upsertMatch } from '@/domain/squad/squadDocument';
import { createContext, createDraft, createTeam } from '@test/support/factories';

import { addSeason, removeSeason, setCurrentSeason, suggestSeasonLabel } from '../seasons';

function createThreeSeasons() {
    return addSeason(addSeason(createTeam(), '2027', createContext()), '2028', createContext());
}

function listCurrentLabels({ seasons }: SquadDocument) {
    return seasons.filter((season) => season.isCurrent).map((season) => season.label);
}

describe('the current season', () => {
    it('is created with the squad', () => {
        expect(listCurrentLabels(createTeam())).toEqual(['2026']);
    });

    it('is the one added last', () => {
        expect(listCurrentLabels(createThreeSeasons())).toEqual(['2028']);
    });

    it('passes to the newest remaining season when it is removed', () => {
        const team = createThreeSeasons();

        expect(listCurrentLabels(removeSeason(team, team.seasons[2].id))).toEqual(['2027']);
    });

    it('stays when another season is removed', () => {
        const team = createThreeSeasons();
        const [first, second] = team.seasons;

        expect(listCurrentLabels(removeSeason(setCurrentSeason(team, first.id), second.id))).toEqual(['2026']);
    });
});

describe('removeSeason', () => {
    it('refuses the only season', () => {
        const team = createTeam();

        expect(() => removeSeason(team, team.seasons[0].id)).toThrow('onlySeason');
    });

    it('refuses a season that holds a draft', () => {
        const team = createThreeSeasons();
        const { match } = createDraft(team);

        expect(() => removeSeason(upsertMatch(team, match), match.seasonId)).toThrow('hasMatches');
    });
});

describe('suggestSeasonLabel', () => {
    it.each([
        [['2026'], '2027'],
        [['2026/27'], '2027/28'],
        [['07-08'], '08-09'],
        [['Summer'], ''],
        [['2026', '2025'], ''],
    ])('follows %j with "%s"', (labels, expected) => {
        expect(suggestSeasonLabel(labels.map((label) => createSeason('squad', label, createContext())))).toBe(expected);
    });
});
