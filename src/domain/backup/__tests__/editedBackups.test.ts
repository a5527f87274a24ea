import { group } from 'd3-array';

import { createSmallBackup } from '@test/support/backups';

import { getEditableEvent } from '../../match/corrections';
import { reopenPeriod, startNextPeriod } from '../../match/periods';
import { buildFeedbackCard } from '../../report/feedbackCard';
import { buildMatchReport } from '../../report/matchReport';
import { type Backup, parseBackup } from '../backup';

const EDGE_VALUES = [null, true, false, 0, 4, 5_999_000, 'id-0', 'constructor'];

/** Returns every property and array item under parent, at any depth. */
function listFields(parent: object): { parent: object; key: string; value: unknown }[] {
    return Object.entries(parent).flatMap(([key, value]) => [
        { parent, key, value },
        ...(typeof value === 'object' && value !== null ? listFields(value) : []),
    ]);
}

/** Yields backup with one field changed to an edge value or to a value that its key has elsewhere, or one array item removed. */
function* generateEdits(backup: Backup) {
    const fields = listFields(backup);
    const fieldsByKey = group(fields, ({ key }) => key);
    for (const { parent, key, value } of fields) {
        if (Array.isArray(parent)) {
            parent.splice(Number(key), 1);
            yield backup;
            parent.splice(Number(key), 0, value);
            continue;
        }
        for (const replacement of new Set([...EDGE_VALUES, ...fieldsByKey.get(key).map((field) => field.value)])) {
            parent[key] = replacement;
            yield backup;
        }
        parent[key] = value;
    }
}

function listAcceptedEdits() {
    return Array.from(generateEdits(structuredClone(createSmallBackup())), (backup) => {
        try {
            return [parseBackup(backup)];
        } catch {
            return [];
        }
    }).flat();
}

function buildScreenModels({ settings, squads, matches }: Backup) {
    for (const source of matches) {
        const { players } = squads.find(({ squad }) => squad.id === source.match.squadId);
        for (const document of [source, startNextPeriod(source), reopenPeriod(source)]) {
            const report = buildMatchReport(document, players, settings.customActionTypes);
            report.players.forEach((player) => buildFeedbackCard(player, player.totals));
            document.events.forEach((event) => getEditableEvent(document, event));
        }
    }
}

it('accepts no single edit of a backup that makes a screen model throw', () => {
    const backups = listAcceptedEdits();

    expect(backups.length).toBeGreaterThan(1000);
    expect(() => backups.forEach(buildScreenModels)).not.toThrow();
});
