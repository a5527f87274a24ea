import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/styles/actionAppearance';
import type { ColorRole } from '@/styles/colors';
import { spacing } from '@/styles/dimensions';
import { useAppTheme } from '@/styles/theme';

import { LiveTouchable, type LiveTouchableProps } from './LiveTouchable';
import { useLiveLayout } from './useLiveLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const NARROW_LAYOUT_WIDTH = 720;

interface LiveButtonProps extends Omit<LiveTouchableProps, 'children'> {
    label: string;
    icon?: IconName;
    /** "cell" fills a CellGrid cell with the icon above the label; "inline" fits its content; "icon" hides the label. */
    layout?: 'cell' | 'inline' | 'icon';
    fill?: string;
    tone?: ColorRole;
    /** Uses the accent colour, for a selection or the main action. */
    isHighlighted?: boolean;
}

export function LiveButton({
    label,
    icon,
    layout = 'cell',
    fill,
    tone,
    isHighlighted,
    style,
    ...touchableProps
}: LiveButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const { isTablet, width } = useLiveLayout();
    const backgroundColor = isHighlighted ? colors.accent : (fill ?? colors.control);
    const contentTone = isHighlighted ? 'onAccent' : (tone ?? (fill ? 'onColor' : 'text'));
    const isNarrowCell = layout === 'cell' && width < NARROW_LAYOUT_WIDTH;
    const phoneVariant = isNarrowCell ? 'labelSmall' : 'label';
    return (
        <LiveTouchable aria-label={label} style={[styles[layout], { backgroundColor }, style]} {...touchableProps}>
            {icon && <Icon name={icon} size={isTablet ? 30 : 22} tone={contentTone} />}
            {layout !== 'icon' && (
                <AppText
                    variant={isTablet ? 'title' : phoneVariant}
                    tone={contentTone}
                    numberOfLines={2}
                    maxFontScale={isNarrowCell ? 1 : undefined}
                    style={styles.label}
                >
                    {label}
                </AppText>
            )}
        </LiveTouchable>
    );
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, paddingHorizontal: 1 },
    inline: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
    icon: { paddingHorizontal: spacing.sm },
    label: { textAlign: 'center', letterSpacing: -0.2, maxWidth: '100%', flexShrink: 1 },
});
