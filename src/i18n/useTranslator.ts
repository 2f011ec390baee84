import { createContext, use } from 'react';

import type { Translator } from './translator';

export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error('useTranslator requires TranslatorContext');
  return translator;
}
