import { renderHook } from '@testing-library/react-native';

import { useLastDefined } from '../useLastDefined';

describe('useLastDefined', () => {
    it('keeps the newest defined value once value is undefined', () => {
        const { result, rerender } = renderHook((value?: string) => useLastDefined(value), { initialProps: 'first' });

        rerender('second');
        rerender(undefined);

        expect(result.current).toBe('second');
    });
});
