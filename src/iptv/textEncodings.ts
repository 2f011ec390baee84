export const DEFAULT_TEXT_ENCODING = 'utf-8';

/** The `TextDecoder` labels that the viewer can choose from. Hermes decodes all of them natively. */
export const TEXT_ENCODINGS = [
  DEFAULT_TEXT_ENCODING,
  'windows-1254',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1256',
  'utf-16le',
  'utf-16be',
] as const;
