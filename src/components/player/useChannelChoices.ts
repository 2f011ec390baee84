import { useSaveChannelPreference } from '~/data/actions.playback';
import { usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import type { PictureMode } from '~/services/player';

import { useShowPlayerToast } from './PlayerToast';

type ChannelChoices = {
  choosePictureMode(pictureMode: PictureMode): void;
  /** Null selects the version automatically. */
  chooseVersion(version: LiveChannel | null): void;
};

/** Each function applies its choice at once, and stores it if a channel is playing. */
export function useChannelChoices(): ChannelChoices {
  const playback = usePlaybackController();
  const showToast = useShowPlayerToast();
  const { mutate: savePreference } = useSaveChannelPreference(() =>
    showToast({ messageKey: 'categories.saveFailed' })
  );

  function getChannel(): LiveChannel | null {
    const { item } = playback.getState();
    return item && 'channel' in item ? item.channel : null;
  }

  return {
    choosePictureMode(pictureMode) {
      const channel = getChannel();
      playback.dispatch({ type: 'set-picture-mode', pictureMode });
      if (channel) savePreference({ channel, pictureMode });
    },
    chooseVersion(version) {
      const channel = getChannel();
      playback.dispatch({ type: 'choose-version', versionId: version?.id ?? null });
      if (channel) savePreference({ channel, version });
    },
  };
}
