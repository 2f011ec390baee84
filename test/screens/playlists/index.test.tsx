import './editor.suite';
import './failures.suite';
import './firstImport.suite';
import './playlistsScreen.suite';
