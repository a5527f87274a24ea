import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { FormattersContext } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { createI18n, resolveLocale } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { selectSettings } from '@/state/settings/settingsSlice';
import type { IconName } from '@/styles/actionAppearance';
import { darkTheme, lightTheme } from '@/styles/theme';

import { Icon } from '../common/Icon';

/** Paper's own icon is exposed as an image with no name. */
const PAPER_SETTINGS: ProviderProps['settings'] = {
    icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Provides the language, the formatters and the theme chosen in the settings. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
    const { getLanguageTags, setColorScheme } = useServices();
    const settings = useAppSelector(selectSettings);
    const { customActionTypes } = settings;

    const locale = resolveLocale(settings.language, getLanguageTags());
    const i18n = useMemo(() => createI18n(locale), [locale]);
    const formatters = useMemo(() => createFormatters(i18n.t, locale, customActionTypes), [i18n, locale, customActionTypes]);

    useEffect(() => {
        setColorScheme(settings.theme);
    }, [setColorScheme, settings.theme]);

    const systemScheme = useColorScheme();
    const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
    const isMotionReduced = useReducedMotion();
    const theme = useMemo(
        () => ({ ...(isDark ? darkTheme : lightTheme), animation: { scale: isMotionReduced ? 0 : 1 } }),
        [isDark, isMotionReduced]
    );

    return (
        <I18nextProvider i18n={i18n}>
            <FormattersContext value={formatters}>
                <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                    {children}
                </PaperProvider>
            </FormattersContext>
        </I18nextProvider>
    );
}
