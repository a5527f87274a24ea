/** Has exactly the keys of the English Source, so a missing or unknown key fails the type check. */
export type Translation<Source> = { [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]> };

/** Has any subset of the keys of Source. */
export type TranslationOverlay<Source> = {
    [Key in keyof Source]?: Source[Key] extends string ? string : TranslationOverlay<Source[Key]>;
};
