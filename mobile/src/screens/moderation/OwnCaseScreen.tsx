import type { OwnCase } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { SanctionDetails } from '../../components/moderation/SanctionDetails';
import { AppText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Flex';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionCard } from '../../components/ui/SectionCard';
import { useOwnCase } from '../../hooks/moderation/useAppeal';
import { useRouteId } from '../../hooks/useRouteId';

function OwnCaseDetail({ caseId, ownCase }: Readonly<{ caseId: string; ownCase: OwnCase }>) {
  const { t } = useTranslation();
  const { targetType, excerpt, hiddenBy, reason, appealStatus } = ownCase;
  const state = hiddenBy ?? 'restored';
  return (
    <>
      <Column gap={4}>
        <AppText variant="heading">{t(`moderation.ownCase.states.${state}.title`)}</AppText>
        <AppText color="textMuted">{t(`moderation.ownCase.states.${state}.message`)}</AppText>
      </Column>
      <SectionCard
        icon="document-text-outline"
        title={t(`moderation.ownCase.targets.${targetType}`)}
      >
        {excerpt !== '' && <AppText numberOfLines={6}>{excerpt}</AppText>}
      </SectionCard>
      {hiddenBy && <SanctionDetails caseId={caseId} reason={reason} appealStatus={appealStatus} />}
    </>
  );
}

export function OwnCaseScreen() {
  const { t } = useTranslation();
  const caseId = useRouteId();
  const query = useOwnCase(caseId);
  return (
    <Screen isScrollable header={<ScreenHeader title={t('moderation.ownCase.title')} />}>
      {query.data ? (
        <OwnCaseDetail caseId={caseId} ownCase={query.data} />
      ) : (
        <QueryFallback query={query} skeletonHeights={[72, 88, 240]} />
      )}
    </Screen>
  );
}
