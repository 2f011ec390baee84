import { catalogTexts } from './catalog';
import { commonTexts } from './common';
import { detailsTexts } from './details';
import { editorTexts } from './editor';
import { importErrorTexts } from './importError';
import { loadingTexts } from './loading';
import { playerTexts } from './player';
import { playlistsTexts } from './playlists';
import { welcomeTexts } from './welcome';

export const TEXTS_BY_AREA = {
  catalog: catalogTexts,
  common: commonTexts,
  details: detailsTexts,
  editor: editorTexts,
  importError: importErrorTexts,
  loading: loadingTexts,
  player: playerTexts,
  playlists: playlistsTexts,
  welcome: welcomeTexts,
};
