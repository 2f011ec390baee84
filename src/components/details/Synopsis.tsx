import truncate from 'lodash/truncate';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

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
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="px-4 pb-2 active:opacity-70">
      <AppText>
        {isExpanded ? text : excerpt}{' '}
        <AppText variant="rowTitle" color="primary">
          {t(isExpanded ? 'details.less' : 'details.more')}
        </AppText>
      </AppText>
    </Pressable>
  );
}
