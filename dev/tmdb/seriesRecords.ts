import type { TitleRecord } from './records';

// Ninety Pines is absent, so that the demo also shows a series without details.
export const SERIES_RECORDS: TitleRecord[] = [
  {
    id: 9301,
    title: { en: 'Harbor Crossing', tr: 'Lodos Seferi' },
    overview: {
      en: 'The crew of the city’s last night ferry share one secret, until a passenger vanishes between two piers. Now an inspector rides every crossing, and each of them has twenty minutes a night to keep the story straight.',
      tr: 'Son gece vapurunun mürettebatı bir sır saklar; ta ki bir yolcu iki iskele arasında kaybolana dek. Artık her seferde bir komiser vardır ve hepsi her gece yirmi dakika boyunca ağız birliği etmek zorundadır.',
    },
    releaseDate: '2023-01-12',
    rating: 8.4,
    runtimeMinutes: 45,
    genres: ['drama', 'crime'],
    artworkSlug: 'harbor-crossing',
  },
  {
    id: 9303,
    title: { en: 'The 6:10 East', tr: '6.10 Doğu Treni' },
    overview: {
      en: 'Five strangers share a compartment on a train that snow keeps stopping. Each episode belongs to one of them.',
      tr: 'Kar yüzünden ikide bir duran trende beş yabancı aynı kompartımanı paylaşır. Her bölüm içlerinden birini anlatır.',
    },
    releaseDate: '2023-12-01',
    rating: 7.8,
    runtimeMinutes: 50,
    genres: ['drama'],
    artworkSlug: 'the-6-10-east',
  },
  {
    id: 9304,
    title: { en: 'Polar Static', tr: '' },
    overview: {
      en: 'A year with the eight people who keep the northernmost radio observatory listening through the polar night.',
      tr: '',
    },
    releaseDate: '2025-02-03',
    rating: 8.1,
    runtimeMinutes: 40,
    genres: ['documentary'],
    artworkSlug: 'polar-static',
  },
  {
    id: 9305,
    title: { en: 'Quince Summer', tr: 'Ayva Yazı' },
    overview: {
      en: 'Four cousins come home to sell their grandmother’s orchard. She has other plans, and the only copy of the deed.',
      tr: 'Dört kuzen babaannelerinin bahçesini satmak için memlekete döner. Oysa babaannenin başka planları vardır, tapu da ondadır.',
    },
    releaseDate: '2024-07-05',
    rating: 7.5,
    runtimeMinutes: 30,
    genres: ['comedy', 'family'],
    artworkSlug: 'quince-summer',
  },
  {
    id: 9306,
    title: { en: 'The Ninth Arch', tr: 'Dokuzuncu Kemer' },
    overview: {
      en: 'Every plan of the old cistern shows eight arches. A restorer counts nine, and someone has the key to the last.',
      tr: 'Eski sarnıcın bütün planlarında sekiz kemer görünür. Bir restoratör dokuz kemer sayar ve sonuncunun anahtarı birindedir.',
    },
    releaseDate: '2021-10-22',
    rating: 8,
    runtimeMinutes: 54,
    genres: ['crime', 'mystery'],
    artworkSlug: 'the-ninth-arch',
  },
  {
    id: 9390,
    title: { en: 'The Customs House', tr: 'Gümrük Binası' },
    overview: {
      en: 'A junior clerk opens a crate that has waited forty years for a signature.',
      tr: 'Çömez bir memur, kırk yıldır imza bekleyen bir sandığı açar.',
    },
    releaseDate: '2019-03-08',
    rating: 7.2,
    runtimeMinutes: 48,
    genres: ['crime', 'drama'],
    artworkSlug: null,
  },
];
