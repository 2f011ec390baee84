export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The plural form is selected by the `count` parameter. */
type Text = string | { one: string; other: string };

/** A missing translation is a type error. */
export type Texts = Record<string, Record<Language, Text>>;
