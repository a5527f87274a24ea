import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { panelClosed, selectNotice } from '@/state/live/liveSlice';
import { spacing } from '@/styles/dimensions';

import { AppText } from '../../common/AppText';
import { HintPill } from '../HintPill';
import { LiveButton } from '../LiveButton';
import { LIVE_GAP, useLiveLayout } from '../useLiveLayout';
import { useLiveText } from '../useLiveText';

/** The frame of a panel. It shows why the panel's last operation was refused. */
export function Panel({ children }: { children: ReactNode }): ReactElement {
    const { isTablet } = useLiveLayout();
    const { describeNotice } = useLiveText();
    const notice = useAppSelector(selectNotice);
    return (
        <View style={[styles.panel, isTablet && styles.tabletPanel]}>
            {children}
            {notice && <HintPill text={describeNotice(notice)} emphasis="warning" />}
        </View>
    );
}

export function PanelHeading({ children }: { children: string }): ReactElement {
    return (
        <AppText variant="overline" tone="muted" role="heading" numberOfLines={1}>
            {children}
        </AppText>
    );
}

/** Fills the panel, and scrolls only when children do not fit. */
export function PanelBody({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
            {children}
        </ScrollView>
    );
}

interface PanelFooterProps {
    /** Shown at the start of the row. */
    children?: ReactNode;
    onDelete?: () => void;
    onSave?: () => void;
}

export function PanelFooter({ children, onDelete, onSave }: PanelFooterProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { sizes } = useLiveLayout();
    return (
        <View style={[styles.footer, { minHeight: sizes.buttonHeight }]}>
            <View style={styles.footerStart}>
                {onDelete && (
                    <LiveButton
                        layout="inline"
                        icon="trash-can-outline"
                        label={t('common.delete')}
                        tone="negative"
                        testID="delete-entry"
                        onPress={onDelete}
                    />
                )}
                {children}
            </View>
            <LiveButton layout="inline" label={t('common.cancel')} testID="close-panel" onPress={() => dispatch(panelClosed())} />
            {onSave && (
                <LiveButton
                    layout="inline"
                    label={t('common.save')}
                    isHighlighted
                    testID="form-save"
                    style={styles.save}
                    onPress={onSave}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flex: 1, gap: LIVE_GAP, padding: spacing.xs },
    tabletPanel: { gap: spacing.lg, padding: spacing.xl },
    body: { flexGrow: 1, gap: spacing.xs },
    footer: { flexDirection: 'row', gap: LIVE_GAP },
    footerStart: { flex: 1, flexDirection: 'row', gap: LIVE_GAP },
    save: { minWidth: 80 },
});
