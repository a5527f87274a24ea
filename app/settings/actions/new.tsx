import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CustomActionFormScreen } from '@/components/settings/CustomActionFormScreen';
import { useAppSelector } from '@/hooks/useStore';
import { routes } from '@/navigation/routes';
import { selectCanAddCustomActionType } from '@/state/settings/settingsSlice';

export default function NewCustomActionRoute(): ReactElement {
    // Read once: saving the last allowed action must not redirect a screen that is already closing.
    const [canAdd] = useState(useAppSelector(selectCanAddCustomActionType));
    return canAdd ? <CustomActionFormScreen /> : <Redirect href={routes.customActions} />;
}
