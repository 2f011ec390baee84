import { useMoveCategories } from '~/data/actions.categories';
import { lockPolicy } from '~/data/lockPolicy';
import { useActivePlaylist } from '~/data/query.playlists';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind, MoveTarget } from '~/iptv/types';

import type { CategoryOption } from './useCategoryFilter';
import { goBack } from '../navigation/goBack';
import { useOpenImport } from '../navigation/useOpenImport';
import { useRequirePin } from '../parental/useRequirePin';

type CategoryMove = {
  /** Empty for an API playlist, whose provider states each item's kind. */
  moveTargets: MoveTarget[];
  /** Asks for confirmation, and for the PIN where a category is locked. Then opens Loading. */
  requestMove: (categories: CategoryOption[], target: MoveTarget) => Promise<void>;
};

const MOVE_TARGETS: MoveTarget[] = ['live', 'movie'];

export function useCategoryMove(kind: ContentKind): CategoryMove {
  const { t } = useTranslator();
  const { dialogs } = useServices();
  const playlist = useActivePlaylist();
  const requirePin = useRequirePin();
  const openImport = useOpenImport();
  const { mutateAsync: moveCategories } = useMoveCategories();

  async function requestMove(categories: CategoryOption[], target: MoveTarget): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(`categories.moveTitle-${target}`, {
        count: categories.length,
        name: categories[0]?.label ?? '',
      }),
      message: t('categories.moveMessage'),
      confirmLabel: t('categories.moveConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed || !playlist) return;
    if (categories.some(lockPolicy.isCategoryProtected) && !(await requirePin())) return;

    await moveCategories({ categoryIds: categories.map(({ id }) => id), target });
    goBack();
    // Passing choices restarts a running import, which has read the earlier moves.
    openImport(playlist.id, {});
  }

  const moveTargets =
    playlist?.type === 'api' ? [] : MOVE_TARGETS.filter((target) => target !== kind);
  return { moveTargets, requestMove };
}
