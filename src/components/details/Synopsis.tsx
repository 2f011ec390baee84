import truncate from 'lodash/truncate';
import { useState } from 'react';

import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

type Props = {
  text: string;
  /** The number of characters above which `text` is collapsed. */
  collapsedLength: number;
};

export function Synopsis({ text, collapsedLength }: Props) {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= collapsedLength) return <AppText className="px-4 pb-2">{text}</AppText>;

  const excerpt = truncate(text, { length: collapsedLength, separator: /[,.;:]? /, omission: '…' });
  return (
    <AppPressable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="px-4 pb-2">
      <AppText>
        {isExpanded ? text : excerpt}{' '}
        <AppText variant="rowTitle" color="primary">
          {t(isExpanded ? 'details.less' : 'details.more')}
        </AppText>
      </AppText>
    </AppPressable>
  );
}
