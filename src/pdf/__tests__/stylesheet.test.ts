import { renderStylesheet } from '../stylesheet';

describe('page margins', () => {
    it('come from the stylesheet on Android', () => {
        expect(renderStylesheet('android').source).toContain('@page { size: A4; margin: 36pt; }');
    });

    it('are left to the print options on iOS', () => {
        expect(renderStylesheet('ios').source).not.toContain('@page');
    });
});
