import type { Texts } from '../types';

export const settingsTexts = {
  library: { en: 'Library', tr: 'Kitaplık' },
  mergeDuplicates: { en: 'Merge duplicates', tr: 'Kopyaları birleştir' },
  mergeDuplicatesHint: {
    en: 'Lists each channel and title once, under a clean name. Turn off to see every version as your provider names it.',
    tr: 'Her kanal ve içerik sade bir adla, bir kez listelenir. Tüm sürümleri sağlayıcınızın verdiği adlarla görmek için kapatın.',
  },
  activePlaylist: { en: '{{name}} is active', tr: 'Etkin liste: {{name}}' },
  playlistCount: { en: { one: '1 playlist', other: '{{count}} playlists' }, tr: '{{count}} liste' },
  appearance: { en: 'Appearance', tr: 'Görünüm' },
  theme: { en: 'Theme', tr: 'Tema' },
  dark: { en: 'Dark', tr: 'Koyu' },
  light: { en: 'Light', tr: 'Açık' },
  palette: { en: 'Color palette', tr: 'Renk paleti' },
  language: { en: 'Language', tr: 'Dil' },
  playback: { en: 'Playback', tr: 'Oynatma' },
  engine: { en: 'Player engine', tr: 'Oynatıcı' },
  nativeEngine: { en: 'System', tr: 'Sistem' },
  on: { en: 'On', tr: 'Açık' },
  off: { en: 'Off', tr: 'Kapalı' },
  lockNow: { en: 'Lock categories again', tr: 'Kategorileri yeniden kilitle' },
} satisfies Texts;
