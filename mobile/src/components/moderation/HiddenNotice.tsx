import { buildCaseId, type ReportTarget } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** Tells an owner that `target` is hidden, and leads to the reason and the appeal. */
export function HiddenNotice({ target, title }: Readonly<{ target: ReportTarget; title: string }>) {
  const { t } = useTranslation();
  const onPress = () => router.push(`/decisions/${buildCaseId(target)}`);
  return (
    <Notice
      icon="eye-off"
      title={title}
      actions={[{ label: t('moderation.ownCase.open'), onPress }]}
    />
  );
}
