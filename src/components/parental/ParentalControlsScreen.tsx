import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { useDisableParentalControls } from '~/data/actions.parental';
import { lockPolicy } from '~/data/lockPolicy';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { observePinExpiry } from '~/parental/lockPolicy';

import { CategoryLockList } from './CategoryLockList';
import { PinGate } from './PinGate';
import { PinSetup } from './PinSetup';
import { AppSwitch } from '../common/AppSwitch';
import { InlineNote } from '../common/InlineMessage';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { showToast } from '../common/showToast';
import { TitleBar } from '../common/TitleBar';
import { useHardwareBack } from '../common/useHardwareBack';

export function ParentalControlsScreen() {
  // Otherwise a category that the guardian locks here would stay open until the unlock ends.
  useEffect(() => lockPolicy.endUnlock(), []);
  return (
    <PinGate>
      <GuardianControls />
    </PinGate>
  );
}

function GuardianControls() {
  const { t } = useTranslator();
  const parentalEnabled = useValue(lockPolicy.isEnabled);
  // PIN setup is not a route, because a deep link could open a route without the current PIN.
  const [isSettingPin, setIsSettingPin] = useState(false);

  if (isSettingPin) return <PinSetupScreen onClose={() => setIsSettingPin(false)} />;

  const pinSection = <PinSection onSetPin={() => setIsSettingPin(true)} />;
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

function PinSection({ onSetPin }: { onSetPin: () => void }) {
  const { t } = useTranslator();
  const { dialogs } = useServices();
  const parentalEnabled = useValue(lockPolicy.isEnabled);
  const disableParentalControls = useDisableParentalControls();

  async function confirmAndDisable(): Promise<void> {
    // A system dialog stays open above the PIN prompt that follows the background.
    let isPinExpired = false;
    const unsubscribe = observePinExpiry(() => (isPinExpired = true));
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('parental.disableTitle'),
      message: t('parental.disableMessage'),
      confirmLabel: t('parental.disableConfirm'),
      cancelLabel: t('common.cancel'),
    });
    unsubscribe();
    if (isConfirmed && !isPinExpired) disableParentalControls();
  }

  return (
    <ListSection>
      <ListRow icon="shield-checkmark-outline" title={t('parental.requirePin')}>
        <AppSwitch
          label={t('parental.requirePin')}
          value={parentalEnabled}
          onChange={parentalEnabled ? () => void confirmAndDisable() : onSetPin}
        />
      </ListRow>
      {parentalEnabled && (
        <ListRow icon="keypad-outline" title={t('parental.changePin')} onPress={onSetPin} />
      )}
    </ListSection>
  );
}

function PinSetupScreen({ onClose }: { onClose: () => void }) {
  const { t } = useTranslator();
  useHardwareBack(onClose);

  function handlePinSaved(): void {
    onClose();
    showToast(t('parental.pinSaved'));
  }

  return (
    <Screen>
      <TitleBar leading="close" onLeadingPress={onClose} />
      <PinSetup hint={t('parental.setupHint')} onSaved={handlePinSaved} />
    </Screen>
  );
}
