import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Localizer } from '@/i18n/reportText/localizer';

export function useLocalizer(): Localizer {
    const { t } = useTranslation();
    return { ...useFormatters(), t };
}
