import { POST_LIMITS } from '@cortile/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/media/PhotoField';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EditorLayout } from '../../components/ui/EditorLayout';
import { Field } from '../../components/ui/Field';
import { FormTextField } from '../../components/ui/FormFields';
import { usePostEditor } from '../../hooks/feed/usePostEditor';

const FEED_KINDS = ['vibe', 'flash'] as const;

type FeedKind = (typeof FEED_KINDS)[number];

export function NewPostScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [kind, setKind] = useState<FeedKind>(params.kind === 'flash' ? 'flash' : 'vibe');
  const { form, uploads, ...editor } = usePostEditor({ kind, board: null });

  function handleKindChange(selectedKind: FeedKind) {
    setKind(selectedKind);
    form.clearErrors();
  }

  const photoField = <PhotoField uploads={uploads} label={t(`feed.composer.${kind}.photos`)} />;
  return (
    <EditorLayout
      title={t('feed.newPost')}
      submitLabel={t(`feed.composer.${kind}.submit`)}
      editor={editor}
    >
      <Field label={t('feed.postType')} hint={t(`feed.composer.${kind}.hint`)}>
        <ChipGroup
          label={t('feed.postType')}
          options={FEED_KINDS.map((value) => ({ value, label: t(`feed.kinds.${value}`) }))}
          value={kind}
          onChange={handleKindChange}
        />
      </Field>
      {kind === 'vibe' && photoField}
      <FormTextField
        form={form}
        name="text"
        label={t(`feed.composer.${kind}.text`)}
        placeholder={t(`feed.composer.${kind}.placeholder`)}
        lengthLimit={POST_LIMITS[kind].text.max}
        multiline
      />
      {kind === 'flash' && photoField}
    </EditorLayout>
  );
}
