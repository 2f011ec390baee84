import { useHistoryPages } from '~/data/query.history';
import { useTranslator } from '~/i18n/useTranslator';

import { ClearHistoryButton } from './ClearHistoryButton';
import { HistoryList } from './HistoryList';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { TitleBar } from '../common/TitleBar';

export function HistoryScreen() {
  const { t } = useTranslator();
  const pages = useHistoryPages();
  return (
    <Screen>
      <TitleBar title={t('common.history')}>
        {pages.items.length > 0 && <ClearHistoryButton />}
      </TitleBar>
      <OfflineBanner />
      <HistoryList pages={pages} />
    </Screen>
  );
}
