import { aboutTexts } from './about';
import { backupTexts } from './backup';
import { catalogTexts } from './catalog';
import { categoriesTexts } from './categories';
import { commonTexts } from './common';
import { countriesTexts } from './countries';
import { detailsTexts } from './details';
import { downloadsTexts } from './downloads';
import { editorTexts } from './editor';
import { epgTexts } from './epg';
import { favoritesTexts } from './favorites';
import { filesTexts } from './files';
import { historyTexts } from './history';
import { importErrorTexts } from './importError';
import { listsTexts } from './lists';
import { loadingTexts } from './loading';
import { parentalTexts } from './parental';
import { pendingItemsTexts } from './pendingItems';
import { personTexts } from './person';
import { playerTexts } from './player';
import { playlistsTexts } from './playlists';
import { remindersTexts } from './reminders';
import { searchTexts } from './search';
import { settingsTexts } from './settings';
import { storageTexts } from './storage';
import { subtitlesTexts } from './subtitles';
import { welcomeTexts } from './welcome';

export const TEXTS_BY_AREA = {
  about: aboutTexts,
  backup: backupTexts,
  catalog: catalogTexts,
  categories: categoriesTexts,
  common: commonTexts,
  countries: countriesTexts,
  details: detailsTexts,
  downloads: downloadsTexts,
  editor: editorTexts,
  epg: epgTexts,
  favorites: favoritesTexts,
  files: filesTexts,
  history: historyTexts,
  importError: importErrorTexts,
  lists: listsTexts,
  loading: loadingTexts,
  parental: parentalTexts,
  pendingItems: pendingItemsTexts,
  person: personTexts,
  player: playerTexts,
  playlists: playlistsTexts,
  reminders: remindersTexts,
  search: searchTexts,
  settings: settingsTexts,
  storage: storageTexts,
  subtitles: subtitlesTexts,
  welcome: welcomeTexts,
};
