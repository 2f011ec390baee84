import { useTranslator } from '~/i18n/useTranslator';

import { ScrollingStatus } from './ScrollingStatus';
import { StatusMessage } from './StatusMessage';
import { useAnnouncement } from './useAnnouncement';

export function NoResults() {
  const { t } = useTranslator();
  const title = t('search.noResultsTitle');
  useAnnouncement(title);
  return (
    <ScrollingStatus isAboveKeyboard>
      <StatusMessage icon="search" title={title} hint={t('search.noResultsHint')} />
    </ScrollingStatus>
  );
}
