import type { ReactElement } from 'react';

import { MatchLoader } from '@/components/common/MatchLoader';
import { MatchDetailsScreen } from '@/components/matchSetup/MatchDetailsScreen';
import { MatchSetupScreen } from '@/components/matchSetup/MatchSetupScreen';

export default function EditMatchRoute(): ReactElement {
    return (
        <MatchLoader>
            {({ document, squadDocument }) =>
                document.match.status === 'draft' ? (
                    <MatchSetupScreen squadDocument={squadDocument} draft={document} />
                ) : (
                    <MatchDetailsScreen squadDocument={squadDocument} document={document} />
                )
            }
        </MatchLoader>
    );
}
