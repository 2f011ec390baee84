/** `name` is the provider's word for the country, and `guideSuffix` ends its guide ids. */
export type Country = { code: string; name: string; guideSuffix: string; area: string };

/** `schedule` is a group of guide/schedule.ts, and `word` follows the brand in a channel's name. */
export type Topic = { name: string; word: string; schedule: string; logo: string | null };

export const TURKEY: Country = { code: 'TR', name: 'TÜRKİYE', guideSuffix: 'tr', area: 'EU' };

// Several codes are improvised or used twice, as at real providers.
const COUNTRIES_BY_AREA = {
  EU: `DE:DEUTSCHLAND:de UK:ENGLAND:uk FR:FRANCE:fr NL:NETHERLANDS:nl ES:ESPAÑA:es IT:ITALY:it
    PT:PORTUGAL:pt PL:POLONIA:pl GR:GREECE:gr RO:ROMANIA:ro BG:BULGARIA:bg HU:HUNGARY:hu
    AT:AUSTRIA:at CH:SWITZERLAND:ch BE:BELGIUM:be SE:SWEDEN:se NO:NORWAY:no DK:DENMARK:dk
    FI:FINLAND:fi AL:ALBANIA:al HR:HRVATSKA:hr SR:SERBIA:rs RU:RUSSIA:ru UKR:UKRAINE:ua`,
  AS: 'AZE:AZERBAIJAN:az IR:IRAN:ir IN:INDIA:in PK:PAKISTAN:pk IL:ISREAL:il CH:CHINA:cn',
  AM: 'USA:USA:us CA:CANADA:ca MX:MEXICO:mx BRAS:BRAZIL:br ARG:ARGENTINA:ar COL:COLOMBIA:co',
  AR: 'AR:EGYPT:eg AR:TUNISIA:tn AR:MOROCCO:ma',
};

export const FOREIGN_COUNTRIES: Country[] = Object.entries(COUNTRIES_BY_AREA).flatMap(
  ([area, rows]) =>
    rows.split(/\s+/).map((row) => {
      const [code = '', name = '', guideSuffix = ''] = row.split(':');
      return { code, name, guideSuffix, area };
    })
);

function createTopics(rows: [string, string, string, string?][]): Topic[] {
  return rows.map(([name, word, schedule, slug]) => ({
    name,
    word,
    schedule,
    logo: slug ? `logo-${slug}.webp` : null,
  }));
}

export const TURKISH_TOPICS = createTopics([
  ['ULUSAL', 'TV', 'General', 'harborview-tv'],
  ['HABER', 'Haber', 'News', 'kuzey-news'],
  ['SPOR', 'Spor', 'Football', 'volta-sport-1'],
  ['SPOR ᴴᴰ/ᴿᴬᵂ', 'Arena', 'Sports', 'volta-sport-2'],
  ['BELGESEL', 'Belgesel', 'Documentary', 'yaban-nature'],
  ['ÇOCUK', 'Çocuk', 'Kids', 'pofuduk-kids'],
  ['SİNEMA', 'Sinema', 'General', 'lodos-cinema'],
  ['MÜZİK 4K', 'Müzik', 'General', 'tambur-music'],
  ['YAŞAM & YEMEK', 'Mutfak', 'General', 'kepce-kitchen'],
  ['BİLİM', 'Bilim', 'Documentary', 'usturlap-tv'],
  ['EKONOMİ', 'Ekonomi', 'News'],
  ['EĞİTİM', 'Okul', 'Kids'],
  ['YEREL', 'Yerel', 'General'],
  ['GURBETÇİ KANALLARI', 'Avrupa', 'General'],
  ['YEŞİLÇAM KLASİKLERİ VE NOSTALJİ KUŞAĞI 7/24', 'Nostalji', 'General'],
  ['SALON ⱽᴵᴾ', 'Salon', 'General'],
]);

export const FOREIGN_TOPICS = createTopics([
  ['GENERAL', 'TV', 'General', 'harborview-tv'],
  ['NEWS', 'News', 'News', 'kuzey-news'],
  ['SPORT ᴴᴰ/ᴿᴬᵂ', 'Sport', 'Sports', 'volta-sport-1'],
  ['DOCUMENTARY', 'Nature', 'Documentary', 'yaban-nature'],
  ['KIDS', 'Kids', 'Kids', 'pofuduk-kids'],
  ['CINEMA ⱽᴵᴾ', 'Cinema', 'General', 'lodos-cinema'],
  ['MUSIC', 'Music', 'General', 'tambur-music'],
  ['ENTERTAINMENT', 'Life', 'General', 'kepce-kitchen'],
  ['REGIONAL', 'Local', 'General'],
]);

/** The tags of one channel's versions. */
export const VERSION_TAGS = [
  [''],
  [''],
  [' HD'],
  [' HD'],
  [' ᴴᴰ'],
  [' FHD', ' HD'],
  [' HD', ' SD'],
  [' ᴴᴰ', ' ᴿᴬᵂ ⁶⁰ᶠᵖˢ'],
  [' HD', ' HD (BACKUP)'],
  [' 4K', ' FHD HEVC', ' HD (720P)', ' SD ◉'],
];

export const TEAMS = ['Lodos SK', 'Poyrazspor', 'Harbor United', 'Tuff Rovers', 'Yayla Gençlik'];

const CATEGORY_STYLES = [
  ({ code }: Country, topic: string) => `${code}| ${topic}`,
  ({ code }: Country, topic: string) => `┃${code}┃ ${topic}`,
  ({ code }: Country, topic: string) => `${code} ➤ ${topic}`,
  ({ area, name }: Country, topic: string) => `${area} | ${name} | ${topic}`,
  ({ name }: Country, topic: string) => `⭐ ${name} ${topic} ⭐`,
  ({ code, name }: Country, topic: string) => `${code}| ${name} ${topic}`,
];

export function formatCategoryName(country: Country, topic: string, styleIndex: number): string {
  // `AR` means Arabic, so those categories always name their country.
  if (country.code === 'AR') return `AR | ${country.name} ${topic}`;
  return CATEGORY_STYLES[styleIndex % CATEGORY_STYLES.length]!(country, topic);
}

export function listChannelPrefixes({ code }: Country): string[] {
  return [`${code}: `, `${code}: `, `${code}:`, `┃${code}┃ `, `|${code}| `, `${code} - `, ''];
}
