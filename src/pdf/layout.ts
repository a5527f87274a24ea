import { range } from 'd3-array';

import { html, type Markup } from './html';

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    return range(0, items.length, chunkSize).map((startIndex) => items.slice(startIndex, startIndex + chunkSize));
}

/** A titled block that moves to the next page as a whole, unless it is taller than a page. */
export function renderSection(title: string, content: Markup | Markup[]): Markup {
    return html`<section>
        <h2>${title}</h2>
        ${content}
    </section>`;
}

/** Two columns of equal width that stay on one page. */
export function renderColumns([left, right]: readonly (Markup | null)[]): Markup {
    return html`<div class="unbroken">
        <div class="columns">
            <div>${left}</div>
            <div>${right}</div>
        </div>
    </div>`;
}

/** Lays out cells two to a row. The title stays with the first row, and a page may end after any row. */
export function renderGrid(title: string, cells: readonly Markup[]): Markup | null {
    const [firstRow, ...laterRows] = splitIntoChunks(cells, 2).map(renderColumns);
    return cells.length === 0 ? null : html`${renderSection(title, firstRow)}${laterRows}`;
}

export function renderTable(headings: readonly string[], rows: Markup[]): Markup {
    return html`<table>
        <thead>
            <tr>
                ${headings.map((heading) => html`<th>${heading}</th>`)}
            </tr>
        </thead>
        <tbody>
            ${rows}
        </tbody>
    </table>`;
}

export function renderRow(label: string | Markup, values: readonly (string | number | Markup)[], className: string = ''): Markup {
    return html`<tr class="${className}">
        <th scope="row">${label}</th>
        ${values.map((value) => html`<td>${value}</td>`)}
    </tr>`;
}
