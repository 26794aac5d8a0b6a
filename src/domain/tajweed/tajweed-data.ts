// What the pipeline writes and the app reads. A rule is stored as its index in `RULES`.

/** A rule's colour on the glyph at `index` in a form, or on the strip of it between two edges, in font units. */
export type Tint = readonly [index: number, rule: number, left?: number, right?: number, bottom?: number];

/** `stretched` is there only if the page stretches the word and that moves its glyphs. */
export type WordTajweed = readonly [rules: readonly number[], natural: readonly Tint[], stretched?: readonly Tint[]];

/** The words of each ayah in a chunk of pages, by ayah id. */
export type TajweedChunk = Readonly<Record<number, readonly WordTajweed[]>>;
