import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { useTranslator } from '~/i18n/useTranslator';
import { isLockActive$, isUnlocked$ } from '~/store/store-lock';
import { settingsStore$ } from '~/store/store-settings';

import { CategoryLockList } from './CategoryLockList';
import { PinPrompt } from './PinPrompt';
import { PinSection } from './PinSection';
import { PinSetup } from './PinSetup';
import { InlineNote } from '../common/InlineMessage';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { showToast } from '../common/showToast';
import { TitleBar } from '../common/TitleBar';

/**
 * Asks for the PIN even during an unlock, so that a child who was handed the phone cannot replace
 * it. Leaving the screen ends the unlock, which applies the guardian's changes at once.
 */
export function ParentalControlsScreen() {
  const isLockActive = useValue(isLockActive$);
  const [isGuardian, setIsGuardian] = useState(() => !settingsStore$.parentalEnabled.peek());

  useEffect(() => () => isUnlocked$.set(false), []);

  if (!isGuardian || isLockActive) return <PinPrompt onUnlocked={() => setIsGuardian(true)} />;
  return <GuardianControls />;
}

function GuardianControls() {
  const { t } = useTranslator();
  const parentalEnabled = useValue(settingsStore$.parentalEnabled);
  // PIN setup is not a route, because a deep link could open a route without the current PIN.
  const [isSettingPin, setIsSettingPin] = useState(false);

  function openPinSetup(): void {
    // Otherwise saving the first PIN would lock this screen.
    isUnlocked$.set(true);
    setIsSettingPin(true);
  }

  function handlePinSaved(): void {
    setIsSettingPin(false);
    showToast(t('parental.pinSaved'));
  }

  if (isSettingPin) {
    return (
      <Screen>
        <TitleBar leading="close" onLeadingPress={() => setIsSettingPin(false)} />
        <PinSetup hint={t('parental.setupHint')} onSaved={handlePinSaved} />
      </Screen>
    );
  }

  const pinSection = <PinSection onSetPin={openPinSetup} />;
  return (
    <Screen>
      <TitleBar title={t('parental.title')} />
      {parentalEnabled ? (
        <CategoryLockList header={pinSection} />
      ) : (
        <ScrollBody>
          {pinSection}
          <InlineNote icon="eye-off-outline" message={t('parental.lockExplanation')} />
          <InlineNote icon="list-outline" message={t('parental.playlistExplanation')} />
          <InlineNote icon="key-outline" message={t('parental.resetExplanation')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
