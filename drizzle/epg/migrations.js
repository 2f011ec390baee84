import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_matches_and_translations.sql';
import m0002 from './0002_search_index.sql';
import m0003 from './0003_escape_placeholders.sql';
import m0004 from './0004_search_by_end_time.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004
    }
  }
  