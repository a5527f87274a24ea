import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/schemas/fields';
import { useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectCanAddCustomActionType, selectCustomActionTypes } from '@/state/settings/settingsSlice';

import { UnreadableSettingsNotice } from './UnreadableSettingsNotice';
import { Caption } from '../common/Caption';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { type FloatingAction, Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusView } from '../common/StatusView';

export function CustomActionsScreen(): ReactElement {
    const { t } = useTranslation();
    const actionTypes = useAppSelector(selectCustomActionTypes);
    const canAdd = useAppSelector(selectCanAddCustomActionType);
    const { max } = LIMITS.customActionTypeCount;
    const addAction: FloatingAction = {
        icon: 'plus',
        label: t('settings.actions.add'),
        testID: 'add-custom-action',
        onPress: () => router.navigate(routes.newCustomAction),
    };
    return (
        <Screen header={<ScreenHeader title={t('settings.actions.title')} />} floatingAction={canAdd ? addAction : undefined}>
            <UnreadableSettingsNotice />
            {actionTypes.length === 0 && canAdd && (
                <StatusView
                    icon="star-four-points"
                    title={t('settings.actions.emptyTitle')}
                    message={t('settings.actions.emptyMessage', { max })}
                />
            )}
            {actionTypes.length > 0 && (
                <>
                    <Caption>{canAdd ? t('settings.actions.usage') : t('settings.actions.full', { max })}</Caption>
                    <ListCard
                        title={t('settings.actions.listTitle')}
                        aside={t('settings.actions.used', { used: actionTypes.length, max })}
                    >
                        {actionTypes.map(({ id, label, effective }) => (
                            <ListRow
                                key={id}
                                title={label}
                                description={effective && t('settings.actionForm.effective')}
                                leading={
                                    <IconTile
                                        icon="star-four-points"
                                        tone={effective ? 'positive' : 'muted'}
                                        background={effective ? 'positiveContainer' : 'control'}
                                    />
                                }
                                testID="custom-action"
                                onPress={() => router.navigate(routes.editCustomAction(id))}
                            />
                        ))}
                    </ListCard>
                </>
            )}
        </Screen>
    );
}
