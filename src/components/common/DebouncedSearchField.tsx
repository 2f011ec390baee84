import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { SearchField } from './SearchField';

type Props = {
  label: string;
  /** Receives the trimmed text. It must keep its identity between renders. */
  onSearch: (search: string) => void;
  initialText?: string;
  autoFocus?: boolean;
};

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so that a keystroke re-renders nothing but the field. */
export function DebouncedSearchField({ label, onSearch, initialText = '', autoFocus }: Props) {
  const [text, setText] = useState(initialText);
  const scheduleSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
    if (newText === '') scheduleSearch.flush();
  }

  return <SearchField label={label} value={text} onChangeText={changeText} autoFocus={autoFocus} />;
}
