import { announcementFormSchema, type AnnouncementFormValues } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createAnnouncement } from '../../services/hub/hubWrites';
import { showToast } from '../../utils/toast';
import { POSTS_KEY } from '../feed/postCache';
import { refreshLists } from '../listCache';
import { useCloseScreen } from '../useCloseScreen';
import { useEditor } from '../useEditor';

const INITIAL_VALUES: AnnouncementFormValues = { universityId: '', text: '', photos: [] };

export function useAnnouncementEditor() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const closeScreen = useCloseScreen();
  return useEditor({
    kind: 'announcement',
    record: null,
    schema: announcementFormSchema,
    initialValues: INITIAL_VALUES,
    maxPhotoCount: 0,
    saveRecord: (postId, { universityId, text }) =>
      createAnnouncement({ postId, universityId, text }),
    onSaved(postId) {
      void refreshLists(queryClient, POSTS_KEY);
      showToast(t('hub.announcementPublished'));
      closeScreen(`/posts/${postId}`);
    },
  });
}
