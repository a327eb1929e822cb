import type { ModerationCase, TargetSnapshot } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useEvidenceUrls } from '../../hooks/moderation/useCases';
import { formatCents } from '../../utils/format';
import { getEvidenceText } from '../../utils/moderation/caseText';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { SectionCard } from '../ui/SectionCard';
import { EvidenceFile } from './EvidenceFile';

type Props = Readonly<{ moderationCase: ModerationCase; snapshot: TargetSnapshot }>;

export function SnapshotCard({ moderationCase, snapshot }: Props) {
  const { t } = useTranslation();
  const urlsByKey = useEvidenceUrls(moderationCase);
  const { title, priceCents, mediaKeys, contextMessages } = snapshot;
  const text = getEvidenceText(snapshot);
  const isLatest = snapshot === moderationCase.snapshots[0];
  return (
    <SectionCard
      icon="document-text-outline"
      title={t(isLatest ? 'moderation.case.snapshot' : 'moderation.case.earlierSnapshot')}
    >
      {contextMessages.map((message, index) => (
        <Column key={index}>
          <AppText variant="captionBold" color="textMuted">
            {t(message.isFromOwner ? 'moderation.case.reportedUser' : 'moderation.case.reporter')}
          </AppText>
          <AppText variant="detail" color="textMuted" selectable>
            {getEvidenceText(message) || t('moderation.case.attachment')}
          </AppText>
        </Column>
      ))}
      {contextMessages.length > 0 && (
        <AppText variant="captionBold" color="accentText">
          {t('moderation.case.reportedMessage')}
        </AppText>
      )}
      {title !== '' && (
        <AppText variant="bodyBold" selectable>
          {priceCents === null ? title : `${title} · ${formatCents(priceCents)}`}
        </AppText>
      )}
      {text !== '' && <AppText selectable>{text}</AppText>}
      {mediaKeys.length > 0 && (
        <Row gap={8} wrap>
          {mediaKeys.map((key) => (
            <EvidenceFile key={key} mediaKey={key} uri={urlsByKey?.[key]} />
          ))}
        </Row>
      )}
    </SectionCard>
  );
}
