import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/styles/colors';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

export function HeaderTabs<Tab extends string>({ label, choices, value, onChange }: ChoiceProps<Tab>): ReactElement {
    return (
        <View role="tablist" aria-label={label} style={styles.row}>
            {choices.map((tab) => {
                const isSelected = tab.value === value;
                return (
                    <Touchable
                        key={tab.value}
                        role="tab"
                        aria-selected={isSelected}
                        testID={`tab-${tab.value}`}
                        style={[styles.tab, isSelected && styles.selectedTab]}
                        onPress={() => onChange(tab.value)}
                    >
                        <AppText variant="subtitle" tone={isSelected ? 'onHeader' : 'onHeaderMuted'} numberOfLines={1}>
                            {tab.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    tab: {
        flex: 1,
        minHeight: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    selectedTab: { borderColor: fixedColors.accent },
});
