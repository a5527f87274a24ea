import { router, useLocalSearchParams } from 'expo-router';

/** Keeps the selected tab in the route's "tab" parameter. An unknown value selects the first of tabs. */
export function useTabParam<Tab extends string>(tabs: readonly Tab[]): [Tab, (tab: Tab) => void] {
    const params = useLocalSearchParams<{ tab?: string }>();
    return [tabs.find((tab) => tab === params.tab) ?? tabs[0], (tab) => router.setParams({ tab })];
}
