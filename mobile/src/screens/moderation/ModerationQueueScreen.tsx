import { useTranslation } from 'react-i18next';
import { CaseList } from '../../components/moderation/CaseList';
import { ModeratorGuard } from '../../components/moderation/ModeratorGuard';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('moderation.queue.title')} />}>
      <ModeratorGuard>
        <CaseList />
      </ModeratorGuard>
    </Screen>
  );
}
