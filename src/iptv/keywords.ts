import { foldText } from '~/utils/text';

// `\b` would treat the underscore of `TR_FILM` as a letter.
const WORD_START = '(?:^|[^a-z])';
const WORD_END = '(?![a-z])';

/** Matches a word that starts with one of `prefixes`, or is one of `words`. */
function compileWordPattern(prefixes: string[], words: string[]): RegExp {
  return new RegExp(`${WORD_START}(?:${prefixes.join('|')}|(?:${words.join('|')})${WORD_END})`);
}

const FILM_PATTERN = compileWordPattern(['film|movie|sinema|cinema'], ['vod']);

const ADULT_WORD_PATTERN = compileWordPattern(
  [
    'xxx|porn|eroti|hentai|fetish|порно|эроти|ероти',
    // The word for adult. A wrong text encoding damages letters of the Turkish one.
    'yet[iy\ufffd][sþ\ufffd]k[iy\ufffd]n|erwachsen|volwassen|vokse?ne?|vuxe?na?|aikui[ns]',
    'doros[lł]|dospel|felnott|odrasl|te rritur|взросл|доросл|възрастн|ενηλικ|للكبار',
    'brazzers|playboy|hustler|dorcel|bang ?bros|only ?fans|naughty ?america|reality ?kings',
    'redlight|redtube|xhamster|xvideos|xnxx|youporn|babestation|evil ?angel|fake ?taxi|sextreme',
  ],
  [
    'adult(?:i|[eo]?s?)|sex(?:[eoy]|tv)?|seks|секс|nsfw|milfs?|x.?rated',
    'penthouse|blacked|tushy|mofos|vivid (?:tv|red)|private (?:tv|gold|spice)',
  ]
);
// `Canal+ 18` and `18 + 19` are no age ratings.
const ADULT_RATING_PATTERN =
  /🔞|\+18(?!\d)|(?:^|[^a-z\d])\+ 18(?!\d)|(?:^|\D)18(?:\+| \+(?! ?\d)| ?plus)/;
const ADULT_LOOKALIKE_PATTERN =
  /(?:young|jeunes?)[ _-]*adulte?s?|genc yetiskin|junge erwachsene|adult[ _-]*(?:swim|animation|contemporary|hits)|xxx[iv]+(?![a-z])/g;
/** Keywords that are also words in the titles of mainstream series. */
const TITLE_KEYWORD_PATTERN = /\b(?:adults|sexy?|penthouse)\b/g;

export function isFilmGroup(groupName: string): boolean {
  return FILM_PATTERN.test(foldText(groupName));
}

export function isAdultGroup(groupName: string): boolean {
  // NFKC turns superscript, bold and full-width characters into plain ones.
  const text = foldText(groupName.normalize('NFKC')).replace(ADULT_LOOKALIKE_PATTERN, ' ');
  return ADULT_WORD_PATTERN.test(text) || ADULT_RATING_PATTERN.test(text);
}

/** For a group that is named after its series, such as `Adults` or `Sex Education`. */
export function isAdultSeriesTitle(title: string): boolean {
  return isAdultGroup(foldText(title).replace(TITLE_KEYWORD_PATTERN, ' '));
}
