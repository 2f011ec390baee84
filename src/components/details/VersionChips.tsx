import { View } from 'react-native';

import type { Movie, Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { createVersionPreference } from '~/playback/titleVersions';
import { versionStore$ } from '~/store/store-versions';

import { listVersionLabels } from './versionLabels';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

type Props = { versions: (Movie | Series)[]; selectedId: string };

/** Renders nothing for a title with one version. */
export function VersionChips({ versions, selectedId }: Props) {
  const translator = useTranslator();
  if (versions.length < 2) return null;
  const labels = listVersionLabels(translator, versions);
  return (
    <View className="-mb-3 pt-2.5">
      <ChipRow
        options={versions.map((version, index) => ({ version, label: labels[index] ?? '' }))}
        selectedIndex={versions.findIndex(({ id }) => id === selectedId)}
        getKey={({ version }) => version.id}
        renderChip={({ version, label }) => (
          <Chip
            label={label}
            icon={version.id === selectedId ? 'checkmark' : undefined}
            isSelected={version.id === selectedId}
            isSoft
            onPress={() => versionStore$.preference.set(createVersionPreference(version))}
          />
        )}
      />
    </View>
  );
}
