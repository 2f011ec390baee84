// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_search_index.sql';
import m0002 from './0002_versions.sql';
import m0003 from './0003_version_defaults.sql';
import m0004 from './0004_numbered_episode_keys.sql';
import m0005 from './0005_url_names.sql';
import m0006 from './0006_episode_checks.sql';
import m0007 from './0007_shared_url_categories.sql';
import m0008 from './0008_shared_items.sql';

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
m0008
    }
  }
  