import type { ReportTarget } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { blockUser, unblockUser } from '../../services/moderation/blockService';
import { requestConfirmation } from '../../stores/confirmationStore';
import { openReportSheet } from '../../stores/moderation/reportStore';
import type { MenuAction } from '../../types/ui';
import { getDisplayName } from '../../utils/profile/displayName';
import { showErrorToast, showToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useProfile } from '../profile/useProfile';

/** `action` is Block, which asks first, or Unblock. `applyBlock` does not ask. */
export function useBlock(userId: string) {
  const { t } = useTranslation();
  const isBlocked = useCurrentUser().blockedIds.includes(userId);
  const name = getDisplayName(useProfile(userId)) ?? t('moderation.block.unknownName');

  async function applyBlock() {
    await blockUser(userId);
    showToast(t('moderation.block.done', { name }));
  }

  async function confirmBlock() {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.action'),
    });
    if (isConfirmed) await applyBlock();
  }

  async function removeBlock() {
    await unblockUser(userId);
    showToast(t('moderation.unblock.done', { name }));
  }

  const action: MenuAction = {
    icon: isBlocked ? 'lock-open-outline' : 'ban-outline',
    label: t(isBlocked ? 'moderation.unblock.action' : 'moderation.block.action'),
    onPress: () => (isBlocked ? removeBlock() : confirmBlock()).catch(showErrorToast),
  };
  return { action, applyBlock, isBlocked, name };
}

export function useReportAction(target: ReportTarget): MenuAction {
  const { t } = useTranslation();
  return {
    icon: 'flag-outline',
    label: t('moderation.report.action'),
    onPress: () => openReportSheet(target),
  };
}

/** Report, and Block or Unblock, for a menu or a notice. Empty for the user's own content. */
export function useSafetyActions(target: ReportTarget): MenuAction[] {
  const actions = [useReportAction(target), useBlock(target.targetOwnerId).action];
  return target.targetOwnerId === useUserId() ? [] : actions;
}
