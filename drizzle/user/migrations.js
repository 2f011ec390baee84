// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_add_max_connection_count.sql';
import m0002 from './0002_add_has_channels_only.sql';
import m0003 from './0003_playlist_import_settings.sql';
import m0004 from './0004_known_categories.sql';
import m0005 from './0005_item_references.sql';
import m0006 from './0006_channel_preferences.sql';
import m0007 from './0007_add_downloads.sql';
import m0008 from './0008_guide_choices_and_catchup.sql';
import m0009 from './0009_add_viewed_at.sql';
import m0010 from './0010_add_reminders.sql';
import m0011 from './0011_subtitle_language.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008,
m0009,
m0010,
m0011
    }
  }
  