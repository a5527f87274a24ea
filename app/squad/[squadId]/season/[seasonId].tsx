import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/common/RecordLoader';
import { SquadLoader } from '@/components/common/SquadLoader';
import { SeasonFormScreen } from '@/components/season/SeasonFormScreen';

export default function EditSeasonRoute(): ReactElement {
    const { seasonId } = useLocalSearchParams<{ seasonId: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => (
                <RecordLoader record={squadDocument.seasons.find(({ id }) => id === seasonId)}>
                    {(season) => <SeasonFormScreen squadDocument={squadDocument} season={season} />}
                </RecordLoader>
            )}
        </SquadLoader>
    );
}
