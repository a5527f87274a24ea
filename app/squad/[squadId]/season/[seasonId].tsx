import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { SquadLoader } from '@/components/common/SquadLoader';
import { SeasonFormScreen } from '@/components/season/SeasonFormScreen';

export default function EditSeasonRoute(): ReactElement {
    const { seasonId } = useLocalSearchParams<{ seasonId: string }>();
    return (
        <SquadLoader>
            {(squadDocument) => {
                const season = squadDocument.seasons.find(({ id }) => id === seasonId);
                return season ? <SeasonFormScreen squadDocument={squadDocument} season={season} /> : <NotFoundScreen />;
            }}
        </SquadLoader>
    );
}
