import type { Movie, Series } from '~/db/catalog/items';
import { formatRegionCode } from '~/i18n/regionNames';
import type { Translator } from '~/i18n/translator';

type Version = Pick<Movie | Series, 'label' | 'code' | 'translation' | 'quality'>;

/** Returns a distinct label for each of `versions`, in the provider's words where it has any. */
export function listVersionLabels({ t }: Translator, versions: Version[]): string[] {
  const codes = versions.map(({ code }) => code && formatRegionCode(code));
  const sharedCode = codes.find((code, index) => code && codes.includes(code, index + 1));

  const labels = versions.map(({ label, translation, quality }, index) => {
    const code = codes[index];
    const tags = label?.split(' ').filter((tag) => tag !== code) ?? [];
    // A version can have its translation and quality from its category.
    if (tags.length === 0 && translation) tags.push(t(`details.${translation}`));
    if (tags.length === 0 && quality) tags.push(quality);
    if (code && (code !== sharedCode || tags.length === 0)) tags.unshift(code);
    return tags.join(' ') || t('details.standardVersion');
  });
  return labels.map((label, index) => {
    const ordinal = labels.slice(0, index + 1).filter((other) => other === label).length;
    return ordinal > 1 ? `${label} ${ordinal}` : label;
  });
}
