import {
  createItemFormValues,
  ITEM_LIMITS,
  itemFormSchema,
  toItemFormValues,
} from '@cortile/domain';
import type { MarketItem } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveItem } from '../../services/market/itemWrites';
import { showToast } from '../../utils/toast';
import { refreshLists } from '../listCache';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useCloseScreen } from '../useCloseScreen';
import { useEditor } from '../useEditor';
import { ITEMS_KEY } from './useItems';

/** `item` is null for a new one. */
export function useItemEditor(item: MarketItem | null) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const closeScreen = useCloseScreen();
  return useEditor({
    kind: 'item',
    record: item,
    schema: itemFormSchema,
    initialValues: item ? toItemFormValues(item) : createItemFormValues(user.city),
    maxPhotoCount: ITEM_LIMITS.photos.max,
    saveRecord: (itemId, content) => saveItem(itemId, user.id, content),
    onSaved(itemId) {
      void refreshLists(queryClient, ITEMS_KEY);
      showToast(t(item ? 'editor.saved' : 'market.published'));
      closeScreen(item ? undefined : `/items/${itemId}`);
    },
  });
}
