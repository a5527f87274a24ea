import { computeLiveLayout } from '../useLiveLayout';

it.each([
    [844, 390, 21, 2],
    [800, 360, 24, 4],
    [640, 360, 24, 2],
])('on a %i × %i phone with a bottom inset of %i, a prompt has %i columns', (width, height, bottom, expectedColumnCount) => {
    expect(computeLiveLayout({ width, height }, { top: 0, right: 0, bottom, left: 0 }).promptColumnCount).toBe(expectedColumnCount);
});
