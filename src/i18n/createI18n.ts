import { createInstance, type i18n } from 'i18next';

import type { Settings } from '@/domain/schemas/settings';

import * as english from './en';
import * as brazilianPortuguese from './pt-BR';
import * as europeanPortuguese from './pt-PT';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

export type AppLocale = 'en' | 'pt-BR' | 'pt-PT';

/** Portuguese is Brazilian unless the device's Portuguese locale names another region. */
export function resolveLocale(language: Settings['language'], deviceLanguageTags: readonly string[]): AppLocale {
    const deviceLanguage = deviceLanguageTags.find((tag) => /^(en|pt)\b/.test(tag))?.slice(0, 2);
    if ((language === 'system' ? deviceLanguage : language) !== 'pt') {
        return 'en';
    }
    const portugueseTag = deviceLanguageTags.find((tag) => tag.startsWith('pt-')) ?? 'pt-BR';
    return portugueseTag.startsWith('pt-BR') ? 'pt-BR' : 'pt-PT';
}

/** Copies each "_other" plural to "_zero", since Intl.PluralRules treats 0 as singular in Brazilian Portuguese. */
function addZeroPlurals(strings: object): Record<string, unknown> {
    return Object.fromEntries(
        Object.entries(strings).flatMap(([key, value]) => [
            [key, typeof value === 'string' ? value : addZeroPlurals(value)],
            ...(key.endsWith('_other') ? [[key.replace(/_other$/, '_zero'), value]] : []),
        ])
    );
}

export function createI18n(locale: AppLocale): i18n {
    const instance = createInstance();
    void instance.init({
        lng: locale,
        fallbackLng: { 'pt-PT': ['pt-BR'], default: ['en'] },
        resources: {
            en: { translation: english },
            'pt-BR': { translation: addZeroPlurals(brazilianPortuguese) },
            'pt-PT': { translation: addZeroPlurals(europeanPortuguese) },
        },
        initAsync: false,
        // React renders strings as text, and the PDF escapes its own HTML.
        interpolation: { escapeValue: false },
    });
    return instance;
}
