/** HTML that is already escaped. */
export interface Markup {
    source: string;
}

type HtmlValue = Markup | string | number | null | undefined | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
    if (Array.isArray(value)) {
        return value.map(renderValue).join('');
    }
    if (value === null || value === undefined || value === false) {
        return '';
    }
    if (typeof value === 'object') {
        return value.source;
    }
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes each interpolated string. Markup is inserted as it is, an array is joined, and null, undefined and false are empty. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
    return { source: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
