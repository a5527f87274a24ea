import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/styles/actionAppearance';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface SwitchRowProps {
    icon: IconName;
    title: string;
    description: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** A press anywhere on the row toggles it. Assistive technology sees the switch as the one control. */
export function SwitchRow({ icon, title, description, isOn, onChange }: SwitchRowProps): ReactElement {
    return (
        <ListRow
            accessible={false}
            role="none"
            tabIndex={-1}
            title={title}
            description={description}
            leading={<IconTile icon={icon} />}
            trailing={<Switch accessibilityLabel={title} value={isOn} onValueChange={onChange} />}
            onPress={() => onChange(!isOn)}
        />
    );
}
