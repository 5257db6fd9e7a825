export type Language = 'en' | 'ar';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type PluralKeys<Catalogue> = {
  [Key in keyof Catalogue]: Key extends `${infer Base}_one` ? `${Base}_${PluralForm}` : never;
}[keyof Catalogue];

/** The Arabic counterpart of an English catalogue: every key, and all six forms of each plural. */
export type Translation<Catalogue> = {
  [Key in keyof Catalogue | PluralKeys<Catalogue>]: Key extends keyof Catalogue
    ? Catalogue[Key] extends string
      ? string
      : Translation<Catalogue[Key]>
    : string;
};
