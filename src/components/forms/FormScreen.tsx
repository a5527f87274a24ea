import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../common/AppButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface FormScreenProps {
    title: string;
    onSave: () => void;
    children: ReactNode;
}

/** A Screen with Save above the keyboard. */
export function FormScreen({ title, onSave, children }: FormScreenProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen
            header={<ScreenHeader title={title} />}
            footer={<AppButton label={t('common.save')} testID="form-save" onPress={onSave} />}
        >
            {children}
        </Screen>
    );
}
