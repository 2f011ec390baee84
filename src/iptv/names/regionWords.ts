// What the library of country names lacks. The words are folded, and `_` stands for a space.

/** Groups of countries. Their codes are longer than any ISO 3166 code. */
export const AREA_WORDS = {
  AFRICA: 'africa african afrika afrique',
  AMERICAS: 'americas north_america',
  ASIA: 'asia asian asya asie',
  CARIBBEAN: 'caribbean caribe',
  EUROPE: 'europe europa',
  EXYU: 'exyu ex_yu balkan balkans',
  LATAM:
    'latam latin america_latina latinoamerica latino latinos latin_america latin_amerika south_america guney_amerika',
  NORDIC: 'nordic scandinavia scandinavian iskandinav',
};

/** ISO 639 languages that providers list apart from any one country. */
export const LANGUAGE_WORDS = {
  ar: 'arab arabic arabe arabisch arap arapca',
  bn: 'bengali bangla',
  en: 'english ingilizce',
  gu: 'gujarati',
  hi: 'hindi',
  kn: 'kannada',
  ku: 'kurd kurdish kurdi kurdistan kurtce',
  ml: 'malayalam',
  mr: 'marathi',
  pa: 'punjabi',
  ta: 'tamil',
  te: 'telugu',
  ur: 'urdu',
};

/** Native, short and informal names. */
export const COUNTRY_ALIASES = {
  AE: 'emirates',
  AL: 'shqiperia',
  BA: 'bosnia bosna',
  BE: 'belgie',
  BN: 'brunei',
  CY: 'kibris kktc',
  CZ: 'czech cesko',
  DK: 'danmark',
  DO: 'dominican dominicana',
  EE: 'eesti',
  FI: 'suomi',
  GB: 'england scotland wales britain northern_ireland ingiltere',
  GR: 'hellas',
  HR: 'hrvatska',
  HU: 'magyarorszag',
  KR: 'korea',
  LT: 'lietuva',
  LV: 'latvija',
  ME: 'crna_gora',
  MK: 'macedonia makedonija makedonya',
  NL: 'nederland netherland holland',
  NO: 'norge',
  PL: 'polska',
  RS: 'srbija',
  RU: 'россия',
  SA: 'saudi ksa',
  SE: 'sverige',
  SI: 'slovenija',
  SK: 'slovensko',
  SY: 'syria',
  UA: 'украина украіна',
  US: 'new_jersey new_mexico new_england',
};

/** A language that has one main country counts as that country, as the prefix `DE` does. */
export const COUNTRY_ADJECTIVES = {
  AF: 'afghan',
  AL: 'albanian shqip',
  AM: 'armenian',
  AU: 'australian',
  AZ: 'azeri',
  BG: 'bulgarian',
  BR: 'brazilian',
  CA: 'canadian',
  CH: 'swiss',
  CN: 'chinese',
  DE: 'german deutsch deutsche alman almanca',
  DK: 'danish dansk',
  ES: 'spanish',
  FI: 'finnish',
  FR: 'french francais',
  GB: 'british',
  GR: 'greek',
  HR: 'croatian',
  HU: 'hungarian magyar',
  IE: 'irish',
  IL: 'hebrew',
  IN: 'indian',
  IR: 'iranian persian farsi',
  IT: 'italian italiano',
  JP: 'japanese',
  KR: 'korean',
  MX: 'mexican',
  NL: 'dutch',
  NO: 'norwegian norsk',
  PH: 'filipino',
  PK: 'pakistani',
  PL: 'polish polskie',
  PT: 'portuguese',
  RO: 'romanian',
  RS: 'serbian',
  RU: 'russian',
  SE: 'swedish svenska',
  TH: 'thai',
  TR: 'turkish turk turkce turkisch',
  UA: 'ukrainian',
  VN: 'vietnamese',
};

/** Prefixes that are no ISO 3166 code, or that providers use for something else. */
export const IMPROVISED_CODES = {
  AFRICA: 'af afr',
  AMERICAS: 'am',
  ASIA: 'as',
  CARIBBEAN: 'car crb carib',
  EUROPE: 'eu',
  EXYU: 'ex yu',
  LATAM: 'la lat lam',
  NORDIC: 'sc scan',
  ar: 'ar ara arb',
  bn: 'bn',
  en: 'en eng',
  hi: 'hi',
  ku: 'ku krd',
  ta: 'ta',
  BD: 'ban',
  BG: 'bul',
  BR: 'bras',
  CH: 'swi',
  DE: 'ger',
  DK: 'den',
  DO: 'domr',
  ES: 'spa',
  GB: 'uk',
  GR: 'gre',
  HR: 'cro',
  NL: 'ned hol',
  PT: 'por',
  RO: 'rom',
  RS: 'sr',
  SE: 'sw',
  SI: 'slo',
};

/** ISO 3166 codes that, as a prefix, mean Netflix, television and the like. */
export const NON_REGION_CODES = new Set('nf tv sd fm com and'.split(' '));

/** Country names that more often mean something else: `LOVE ISLAND`, `CİN FİLMLERİ`. */
export const AMBIGUOUS_COUNTRY_NAMES = new Set(
  'chad chili cin gana georgia granada island jersey jordan madagascar madagaskar mali maurice monaco reunion us'.split(
    ' '
  )
);
