import { isAdultGroup } from '../keywords';
import { parseHeading } from '../names/headings';
import type { ContentKind } from '../types';

/** In a list without groups, a heading names the category of the entries that follow it. */
type HeadingGroups = {
  /** Returns true when `name` is a heading. One inside a group starts no category. */
  readHeading(name: string, group: string): boolean;
  /** Returns the entry's own `group`, or else that of the last heading. */
  resolveGroup(group: string, pathKind: ContentKind | null): string;
};

export function createHeadingGroups(): HeadingGroups {
  let headingGroup = '';
  let hasChannels = false;

  return {
    readHeading(name, group) {
      const text = parseHeading(name);
      if (text === null) return false;
      if (text === '' && !isAdultGroup(name)) return true;
      // The symbols can be what makes it adult, as in `🔞🔞 NIGHT 🔞🔞` and `### 18+ ###`.
      const groupName = isAdultGroup(name) && !isAdultGroup(text) ? name : text;
      headingGroup = group === '' ? groupName : '';
      hasChannels = false;
      return true;
    },
    resolveGroup(group, pathKind) {
      // A panel's export lists its movies and episodes after the last heading of its channels.
      const followsChannels = hasChannels && pathKind !== null && pathKind !== 'live';
      if (group !== '' || followsChannels) headingGroup = '';
      hasChannels ||= pathKind === 'live';
      return group || headingGroup;
    },
  };
}
