import { useWindowDimensions, View } from 'react-native';

import { useUpdateCategories } from '~/data/actions.categories';
import type { CategoryChanges } from '~/db/user/knownCategories';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind, MoveTarget } from '~/iptv/types';
import { logError } from '~/utils/diagnostics';
import { joinCaption } from '~/utils/text';

import { CategoryList } from './CategoryList';
import type { CategoryOption } from './useCategoryFilter';
import { useCategoryMove } from './useCategoryMove';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { showToast } from '../common/showToast';

type Actions = {
  moveTargets: MoveTarget[];
  onChange: (categories: CategoryOption[], changes: CategoryChanges) => void;
  onMove: (categories: CategoryOption[], target: MoveTarget) => void;
};

const MOVE_ICONS = { live: 'tv-outline', movie: 'film-outline' } as const;
// With less width than this for the name, the buttons move to a second line.
const MIN_NAME_WIDTH = 120;

/** `categories` are those that match the picker's filter. */
export function CategoryEditList({
  kind,
  categories,
}: {
  kind: ContentKind;
  categories: CategoryOption[];
}) {
  const { t } = useTranslator();
  const { mutateAsync: updateCategories } = useUpdateCategories();
  const { moveTargets, requestMove } = useCategoryMove(kind);

  function reportFailure(error: unknown): void {
    logError('editCategories', error);
    showToast(t('categories.saveFailed'));
  }

  const actions: Actions = {
    moveTargets,
    onChange: (changed, changes) =>
      void updateCategories({ categoryIds: changed.map(({ id }) => id), changes }).catch(
        reportFailure
      ),
    onMove: (moved, target) => void requestMove(moved, target).catch(reportFailure),
  };

  return (
    <CategoryList
      categories={categories}
      header={<EditHeader categories={categories} {...actions} />}
      renderRow={(category) => <EditRow category={category} {...actions} />}
    />
  );
}

function EditHeader({
  categories,
  moveTargets,
  onChange,
  onMove,
}: Actions & { categories: CategoryOption[] }) {
  const { t } = useTranslator();
  const count = categories.length;
  // A category that is visible already keeps following the country choice.
  const hiddenCategories = categories.filter(({ hidden }) => hidden);
  return (
    <View className="gap-1.5 pb-1.5">
      <AppText variant="secondary" color="textMuted" className="px-1">
        {t('categories.editHint')}
        {moveTargets.length > 0 && ` ${t('categories.moveHint')}`}
      </AppText>
      {count > 1 && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-3 py-1.5">
          <Chip
            icon="eye-off-outline"
            label={t('categories.hideAll', { count })}
            isSelected={false}
            onPress={() => onChange(categories, { hidden: true })}
          />
          <Chip
            icon="eye-outline"
            label={t('categories.showAll', { count })}
            isSelected={false}
            onPress={() => onChange(hiddenCategories, { hidden: false })}
          />
          {moveTargets.map((target) => (
            <Chip
              key={target}
              icon={MOVE_ICONS[target]}
              label={t(`categories.moveAll-${target}`, { count })}
              isSelected={false}
              onPress={() => onMove(categories, target)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function EditRow({
  category,
  moveTargets,
  onChange,
  onMove,
}: Actions & { category: CategoryOption }) {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const { kind, label, rowCount, pinned, hidden } = category;
  return (
    <View className="min-h-[52px] flex-row flex-wrap items-center justify-end py-2 pl-4 pr-1">
      <View accessible className="shrink grow" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
        <AppText color={hidden ? 'textMuted' : 'text'} maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinCaption([
            t(`categories.count-${kind}`, { count: rowCount }),
            hidden && t('categories.hidden'),
          ])}
        </AppText>
      </View>
      <View className="flex-row gap-1">
        {moveTargets.map((target) => (
          <IconButton
            key={target}
            icon={MOVE_ICONS[target]}
            label={t(`categories.move-${target}`, { name: label })}
            color="textMuted"
            background="none"
            onPress={() => onMove([category], target)}
          />
        ))}
        <IconButton
          icon={pinned ? 'bookmark' : 'bookmark-outline'}
          label={t(pinned ? 'categories.unpin' : 'categories.pin', { name: label })}
          color={pinned ? 'primary' : 'textMuted'}
          background="none"
          onPress={() => onChange([category], { pinned: !pinned })}
        />
        <IconButton
          icon={hidden ? 'eye-off-outline' : 'eye'}
          label={t(hidden ? 'categories.show' : 'categories.hide', { name: label })}
          color={hidden ? 'textMuted' : 'primary'}
          background="none"
          onPress={() => onChange([category], { hidden: !hidden })}
        />
      </View>
    </View>
  );
}
