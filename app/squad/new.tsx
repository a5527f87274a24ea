import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SquadFormScreen } from '@/components/squad/SquadFormScreen';

export default function NewSquadRoute(): ReactElement {
    const { mode } = useLocalSearchParams<{ mode?: string }>();
    return <SquadFormScreen initialMode={mode === 'single' ? 'single' : 'team'} />;
}
