import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceGrid } from './ChoiceGrid';
import type { EditorField } from './EditorFieldRow';
import { LiveButton } from '../LiveButton';
import { Panel, PanelBody, PanelHeading } from '../panels/Panel';
import { useLiveLayout } from '../useLiveLayout';

/** Gives the whole panel to one field of an editor. */
export function ExpandedField({
    title,
    onDone,
    children,
}: {
    title: string;
    onDone: () => void;
    children: ReactNode;
}): ReactElement {
    const { t } = useTranslation();
    return (
        <Panel>
            <PanelHeading>{title}</PanelHeading>
            {children}
            <LiveButton
                layout="inline"
                icon="check"
                label={t('live.editor.done')}
                testID="collapse-field"
                style={styles.done}
                onPress={onDone}
            />
        </Panel>
    );
}

export function AllChoices<Value>({
    field: { label, choices, value, onChange },
    onPick,
}: {
    field: EditorField<Value>;
    onPick: () => void;
}): ReactElement {
    const { isPortrait } = useLiveLayout();

    function pickChoice(pickedValue: Value): void {
        onChange(pickedValue);
        onPick();
    }

    return (
        <PanelBody>
            <ChoiceGrid
                label={label}
                choices={choices}
                value={value}
                columnCount={isPortrait ? 3 : 6}
                style={styles.allChoices}
                onChange={pickChoice}
            />
        </PanelBody>
    );
}

const styles = StyleSheet.create({
    done: { alignSelf: 'flex-end' },
    allChoices: { flexGrow: 1, maxHeight: 480 },
});
