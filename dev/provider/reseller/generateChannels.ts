import { foldText } from '~/utils/text';

import { DEMO_CHANNELS } from '../demoLibrary';
import { ENGLISH_WORDS, TURKISH_WORDS } from '../generateLibrary';
import type { GuideChannel, ProviderChannel } from '../library';
import { createRandom } from '../random';
import {
  FOREIGN_COUNTRIES,
  FOREIGN_TOPICS,
  formatCategoryName,
  listChannelPrefixes,
  TEAMS,
  TURKEY,
  TURKISH_TOPICS,
  VERSION_TAGS,
  type Country,
  type Topic,
} from './channelNames';

const BRAND_PERCENTAGE = 72;
const SLOTS_PER_CATEGORY = 40;
const COUNTRY_WITH_EVENTS_COUNT = 28;
const COUNTRY_WITH_GUIDE_COUNT = 3;
const FEATURED_CHANNELS = DEMO_CHANNELS.slice(0, 10);
const FEATURED_TAGS = [' 4K', ' FHD', ' HD', ' SD', ' ᴿᴬᵂ', ' HD YEDEK'];
const ARCHIVE_DAYS = 3;

/** About 15,000 rows in 400 categories of 40 countries. The demo library's channels come first. */
export function generateChannels(): ProviderChannel[] {
  const random = createRandom(11);
  const channels: ProviderChannel[] = [];

  function addRow(name: string, group: string, fields?: Partial<ProviderChannel>): void {
    channels.push({
      streamId: channels.length + 1,
      name,
      group,
      artwork: null,
      epgChannelId: null,
      guideChannel: null,
      archiveDays: 0,
      ...fields,
    });
  }

  function createGuideChannel(name: string, id: string, schedule: string): GuideChannel {
    const streamId = channels.length + 1;
    // A third of the guide has ids that no channel states, so only the name can match.
    return { streamId, name, group: schedule, epgChannelId: streamId % 3 ? id : `epg-${id}` };
  }

  function addFeaturedChannels(): void {
    addRow('##### TÜRKİYE ULUSAL #####', 'TR| ULUSAL');
    for (const { name, group, artwork } of FEATURED_CHANNELS) {
      const id = formatGuideId(name, TURKEY);
      const guideChannel = createGuideChannel(name, id, group === 'Sports' ? 'Football' : group);
      // Only one version states the guide id and has the archive.
      for (const tag of FEATURED_TAGS)
        addRow(`TR: ${name}${tag}`, 'TR| ULUSAL', {
          artwork,
          guideChannel,
          ...(tag === ' HD' && { epgChannelId: id, archiveDays: ARCHIVE_DAYS }),
        });
    }
  }

  function addCategory(country: Country, topic: Topic, group: string, guideCount: number): void {
    if (random.getInteger(0, 1)) addRow(`☰☰☰☰ ${country.name} ${topic.name} ☰☰☰☰`, group);
    const words = country === TURKEY ? TURKISH_WORDS : ENGLISH_WORDS;
    const brands = words.filter(() => random.getInteger(1, 100) <= BRAND_PERCENTAGE);
    brands.forEach((brand, index) => {
      const name = `${brand} ${topic.word}${random.pickItem(['', '', '', ' 1', ' 2', ' +1'])}`;
      const id = formatGuideId(name, country);
      const fields = {
        artwork: random.pickItem([topic.logo, topic.logo, topic.logo, null, 'missing.webp']),
        epgChannelId: index % 4 === 3 ? null : id,
        guideChannel: index < guideCount ? createGuideChannel(name, id, topic.schedule) : null,
        archiveDays: index < guideCount / 3 ? ARCHIVE_DAYS : 0,
      };
      for (const tag of random.pickItem(VERSION_TAGS)) {
        const spelling = random.pickItem([name, name.toUpperCase()]);
        addRow(`${random.pickItem(listChannelPrefixes(country))}${spelling}${tag}`, group, fields);
      }
    });
  }

  function addEventSlots({ code }: Country, group: string): void {
    for (let index = 0; index < SLOTS_PER_CATEGORY; index++) {
      const slot = `${code}: VOLTA PPV ${String(index + 1).padStart(2, '0')}`;
      const [homeTeam, awayTeam] = TEAMS.slice(index);
      if (awayTeam) addRow(`${slot}: ${homeTeam} vs ${awayTeam} ${18 + index}:00`, group);
      else addRow(index % 2 ? `${slot}:` : `- NO EVENT STREAMING - | ${slot}`, group);
    }
  }

  function addTurkishChannels(): void {
    addFeaturedChannels();
    for (const topic of TURKISH_TOPICS)
      addCategory(TURKEY, topic, `TR| ${topic.name}`, topic.logo ? 12 : 0);
    for (const { name, artwork } of FEATURED_CHANNELS)
      addRow(`┃TR┃ ${name.toUpperCase()} HEVC`, 'TR| HEVC', { artwork });
    addEventSlots(TURKEY, 'TR| MAÇ YAYINLARI PPV');
    for (const brand of TURKISH_WORDS)
      addRow(`TR: ${random.pickItem([`Radyo ${brand}`, `${brand} FM`])}`, 'TR| RADYO', {
        isRadio: true,
      });
    for (const name of ['Gece Satrancı HD', 'Gece Satrancı SD', 'Vergi Saati'])
      addRow(`TR: ${name}`, 'TR| YETİŞKİN +18');
  }

  addTurkishChannels();
  FOREIGN_COUNTRIES.forEach((country, index) => {
    const guideCount = index < COUNTRY_WITH_GUIDE_COUNT ? 4 : 0;
    for (const topic of FOREIGN_TOPICS)
      addCategory(country, topic, formatCategoryName(country, topic.name, index), guideCount);
    if (index < COUNTRY_WITH_EVENTS_COUNT)
      addEventSlots(country, formatCategoryName(country, 'PPV EVENTS', index));
  });
  for (let number = 1; number <= 20; number++)
    addRow(`XXX: Midnight Chess ${number} HD`, 'XXX | Adults +18');
  return channels;
}

function formatGuideId(name: string, { guideSuffix }: Country): string {
  return `${foldText(name).replaceAll(' ', '')}.${guideSuffix}`;
}
