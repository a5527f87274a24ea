import { html } from '../html';

describe('html', () => {
    it('escapes an interpolated string', () => {
        expect(html`<b>${`<C> & "D's"`}</b>`.source).toBe('<b>&#60;C&#62; &#38; &#34;D&#39;s&#34;</b>');
    });

    it('escapes nested markup once', () => {
        expect(html`<p>${[html`<b>${'&'}</b>`]}</p>`.source).toBe('<p><b>&#38;</b></p>');
    });

    it('prints 0 but not null or false', () => {
        expect(html`${0}${null}${false}`.source).toBe('0');
    });
});
