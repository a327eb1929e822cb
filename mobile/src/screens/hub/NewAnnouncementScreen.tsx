import { POST_LIMITS } from '@cortile/domain';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../../components/ui/EditorLayout';
import { FormSelectField, FormTextField } from '../../components/ui/FormFields';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useAnnouncementEditor } from '../../hooks/hub/useAnnouncementEditor';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { useUniversities } from '../../hooks/profile/useProfile';

function AnnouncementEditor() {
  const { t } = useTranslation();
  const editor = useAnnouncementEditor();
  const universities = useUniversities();
  return (
    <EditorLayout title={t('hub.postAnnouncement')} submitLabel={t('hub.publish')} editor={editor}>
      {universities.data ? (
        <FormSelectField
          form={editor.form}
          name="universityId"
          label={t('profile.university')}
          hint={t('hub.announcementHint')}
          options={universities.data.map(({ id, name, shortName }) => ({
            value: id,
            label: shortName,
            description: name,
          }))}
        />
      ) : (
        <QueryFallback query={universities} skeletonHeights={[48]} />
      )}
      <FormTextField
        form={editor.form}
        name="text"
        label={t('hub.announcement')}
        lengthLimit={POST_LIMITS.hub.text.max}
        multiline
      />
    </EditorLayout>
  );
}

export function NewAnnouncementScreen() {
  const { role } = useCurrentUser();
  return role === 'moderator' ? <AnnouncementEditor /> : <Redirect href="/hub" />;
}
