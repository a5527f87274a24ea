import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { CustomActionFormScreen } from '@/components/settings/CustomActionFormScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomActionTypes } from '@/state/settings/settingsSlice';

export default function EditCustomActionRoute(): ReactElement {
    const { actionTypeId } = useLocalSearchParams<{ actionTypeId: string }>();
    const actionType = useAppSelector(selectCustomActionTypes).find(({ id }) => id === actionTypeId);
    return actionType ? <CustomActionFormScreen actionType={actionType} /> : <NotFoundScreen />;
}
