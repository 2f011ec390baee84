import { createContext, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { OpenedPlaylist } from '~/importer/openedFiles';
import { isPortalUrl } from '~/iptv/formUrls';
import { getFormChanges } from '~/iptv/messages/formChanges';
import type { ProviderMessage } from '~/iptv/messages/parseMessage';
import type { PlaylistForm, PlaylistFormValues } from '~/iptv/playlistForm';
import { createUniqueName, getProviderName } from '~/iptv/playlistNames';

/** Each selects a translated message. */
export type PasteResult = 'pasteFilled' | 'pastePartial' | 'pasteNoLogin' | 'urlPortal';

export type FormFilling = {
  pasteResult: PasteResult | null;
  /** `message` is null for text without a login or link. */
  fillFromMessage(message: ProviderMessage | null): void;
  fillFromFile(opened: OpenedPlaylist): void;
  chooseType(type: PlaylistFormValues['type']): void;
};

/** Lets every field pass on a message that is pasted into it. */
export const FillFromMessageContext = createContext<FormFilling['fillFromMessage']>(() => {});

export function useFormFilling(
  form: UseFormReturn<PlaylistFormValues, unknown, PlaylistForm>,
  takenNames: string[],
  onAdvancedChange: () => void
): FormFilling {
  const [pasteResult, setPasteResult] = useState<PasteResult | null>(null);
  // Unlike the form's type, no paste changes it.
  const [chosenType, setChosenType] = useState(() => form.getValues('type'));
  const [suggestedName, setSuggestedName] = useState('');

  function applyChanges(changes: Partial<PlaylistFormValues>, baseName: string): void {
    const values = { ...form.getValues(), ...changes };
    if (baseName && ['', suggestedName].includes(values.name.trim())) {
      values.name = createUniqueName(baseName, takenNames);
      setSuggestedName(values.name);
    }
    form.reset(values, { keepDefaultValues: true });
    // The keyboard would cover the values.
    Keyboard.dismiss();
  }

  return {
    pasteResult,
    fillFromMessage(message) {
      if (!message) return setPasteResult('pasteNoLogin');
      const { serverUrl, username, password, m3uUrl, epgUrl } = message;
      if (serverUrl && isPortalUrl(serverUrl)) return setPasteResult('urlPortal');

      applyChanges(
        getFormChanges(message, { keepsLinkType: chosenType === 'm3u' }),
        getProviderName(serverUrl ?? m3uUrl ?? '')
      );
      if (epgUrl) onAdvancedChange();
      setPasteResult(
        m3uUrl || (serverUrl && username && password) ? 'pasteFilled' : 'pastePartial'
      );
    },
    fillFromFile({ file, name }) {
      applyChanges({ type: 'file', file }, name);
      setPasteResult(null);
    },
    chooseType(type) {
      form.setValue('type', type);
      setChosenType(type);
    },
  };
}
