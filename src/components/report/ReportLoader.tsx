import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { MatchReport } from '@/domain/report/matchReport';
import type { PlayerReport } from '@/domain/report/playerReport';
import type { Match } from '@/domain/schemas/match';
import type { Squad } from '@/domain/schemas/squad';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchReport } from '@/state/report/reportSelectors';

import { type LoadedMatch, MatchLoader } from '../common/MatchLoader';
import { NotFoundScreen } from '../common/NotFoundScreen';

export interface LoadedReport {
    report: MatchReport;
    squad: Squad;
}

export interface PlayerReportProps {
    report: MatchReport;
    player: PlayerReport;
}

interface LoaderProps<Loaded> {
    statuses: readonly Match['status'][];
    children: (loaded: Loaded) => ReactElement;
}

/** A MatchLoader that renders children with the report of the route's match. */
export function ReportLoader({ statuses, children }: LoaderProps<LoadedReport>): ReactElement {
    return <MatchLoader statuses={statuses}>{(loaded) => <ReportContent {...loaded}>{children}</ReportContent>}</MatchLoader>;
}

function ReportContent({
    document,
    squadDocument,
    children,
}: LoadedMatch & Pick<LoaderProps<LoadedReport>, 'children'>): ReactElement {
    const report = useAppSelector((state) => selectMatchReport(state, document, squadDocument));
    return children({ report, squad: squadDocument.squad });
}

/** Also finds the route's playerId in the report. A player with no appearance gives the not-found screen. */
export function PlayerReportLoader({ statuses, children }: LoaderProps<PlayerReportProps>): ReactElement {
    const { playerId } = useLocalSearchParams<{ playerId: string }>();
    return (
        <ReportLoader statuses={statuses}>
            {({ report }) => {
                const player = report.players.find(({ participant }) => participant.id === playerId);
                return player ? children({ report, player }) : <NotFoundScreen />;
            }}
        </ReportLoader>
    );
}
