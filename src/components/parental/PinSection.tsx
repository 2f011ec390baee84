import { useValue } from '@legendapp/state/react';

import { useDisableParentalControls } from '~/data/actions.parental';
import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';

import { AppSwitch } from '../common/AppSwitch';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

export function PinSection({ onSetPin }: { onSetPin: () => void }) {
  const { t } = useTranslator();
  const parentalEnabled = useValue(settingsStore$.parentalEnabled);
  const disableParentalControls = useDisableParentalControls();

  return (
    <ListSection>
      <ListRow icon="shield-checkmark-outline" title={t('parental.requirePin')}>
        <AppSwitch
          label={t('parental.requirePin')}
          value={parentalEnabled}
          onChange={parentalEnabled ? disableParentalControls : onSetPin}
        />
      </ListRow>
      {parentalEnabled && (
        <ListRow icon="keypad-outline" title={t('parental.changePin')} onPress={onSetPin} />
      )}
    </ListSection>
  );
}
