import { useValue } from '@legendapp/state/react';

import { useDisableParentalControls } from '~/data/actions.parental';
import { lockPolicy } from '~/data/lockPolicy';
import { useTranslator } from '~/i18n/useTranslator';

import { AppSwitch } from '../common/AppSwitch';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';

export function PinSection({ onSetPin }: { onSetPin: () => void }) {
  const { t } = useTranslator();
  const parentalEnabled = useValue(lockPolicy.isEnabled);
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
