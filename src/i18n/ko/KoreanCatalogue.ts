/** The keys of an English catalogue without its `_one` forms, since Korean has one plural form. */
export type KoreanCatalogue<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : KoreanCatalogue<English[Key]>;
};
