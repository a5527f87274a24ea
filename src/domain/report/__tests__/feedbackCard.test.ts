import { createTotals } from '../../stats/totals';
import { MINUTE_MS } from '../../time';
import { buildFeedbackCard } from '../feedbackCard';

const NO_EARLIER_MINUTES = { minutes: 0 };

function createPlayerTotals({ minutes = 20, onTargetOutcomeCount = 0, ...actionCounts }) {
    return { ...createTotals(), playingTimeMs: minutes * MINUTE_MS, onTargetOutcomeCount, actionCounts };
}

/** Both arguments hold counts by action type id, over 20 minutes unless minutes is given. */
function buildCard(current: Record<string, number>, earlier: Record<string, number>, { isGoalkeeper = false } = {}) {
    const card = buildFeedbackCard({ totals: createPlayerTotals(current), isGoalkeeper }, createPlayerTotals(earlier));
    return { ...card, strengthIds: card.strengths.map(({ metricId }) => metricId) };
}

describe('strengths', () => {
    it('include 2 losses in 14 minutes when 6 per 20 are usual', () => {
        const { strengths } = buildCard({ loss: 2, minutes: 14 }, { loss: 6 });

        expect(strengths).toMatchObject([{ metricId: 'losses', count: 2, expectedCount: 4.2 }]);
    });

    it('rank by the difference over the square root of the expected count', () => {
        const card = buildCard({ goal: 2, recovery: 12, foul_won: 7, assist: 1 }, { recovery: 9, foul_won: 4, assist: 1 });

        expect(card.strengths).toMatchObject([
            { metricId: 'goals', deviation: 2 },
            { metricId: 'foulsWon', deviation: 1.5 },
            { metricId: 'recoveries', deviation: 1 },
        ]);
    });

    it('break a tie by the larger count, then by metric order', () => {
        expect(buildCard({ assist: 1, goal: 1, recovery: 6 }, { recovery: 4 }).strengthIds).toEqual([
            'recoveries',
            'goals',
            'assists',
        ]);
    });

    it('do not count a goal again as a shot on target', () => {
        expect(buildCard({ goal: 2 }, {}).strengthIds).toEqual(['goals']);
    });

    it('never include a zero count of something good', () => {
        expect(buildCard({}, { recovery: 3 }).strengthIds).toEqual([]);
    });

    it('never include as many losses as usual', () => {
        expect(buildCard({ loss: 3 }, { loss: 3 }).strengthIds).toEqual([]);
    });

    it('include the saves of a goalkeeper who made fewer than usual', () => {
        expect(buildCard({ save: 7 }, { save: 9 }, { isGoalkeeper: true }).strengthIds).toEqual(['saves']);
    });
});

describe('focus', () => {
    it('is the weakest metric that is not a strength', () => {
        expect(buildCard({ goal: 1, loss: 8, foul_committed: 2 }, { loss: 4, foul_committed: 1 }).focusMetric.metricId).toBe(
            'losses'
        );
    });

    it('is never saves for an outfield player', () => {
        expect(buildCard({}, { save: 9, assist: 1 }).focusMetric.metricId).toBe('assists');
    });

    it('is never an attacking metric for a goalkeeper', () => {
        expect(buildCard({}, { goal: 9, save: 1 }, { isGoalkeeper: true }).focusMetric.metricId).toBe('saves');
    });

    it('is never zero losses or zero fouls', () => {
        expect(buildCard({ goal: 5, assist: 4, onTargetOutcomeCount: 3, recovery: 2, foul_won: 1 }, {}).focusMetric.metricId).toBe(
            'foulsWon'
        );
    });
});

describe('with no earlier minutes', () => {
    it('marks the first match', () => {
        expect(buildCard({}, NO_EARLIER_MINUTES).isFirstMatch).toBe(true);
    });

    it('takes the largest positive counts as strengths', () => {
        expect(buildCard({ goal: 1, assist: 2, recovery: 5, foul_won: 3 }, NO_EARLIER_MINUTES).strengthIds).toEqual([
            'recoveries',
            'foulsWon',
            'assists',
        ]);
    });

    it('takes the largest negative count as the focus', () => {
        expect(buildCard({ loss: 4, foul_committed: 2 }, NO_EARLIER_MINUTES).focusMetric.metricId).toBe('losses');
    });

    it('names no focus metric without a loss or a foul', () => {
        expect(buildCard({ goal: 1 }, NO_EARLIER_MINUTES).focusMetric).toBeNull();
    });
});
