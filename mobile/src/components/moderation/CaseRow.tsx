import type { ModerationCase } from '@cortile/domain';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useEvidenceUrls } from '../../hooks/moderation/useCases';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStyles } from '../../styles/moderation/CaseRow.styles';
import { formatTimestamp } from '../../utils/format';
import { formatReportSummary, getEvidenceText } from '../../utils/moderation/caseText';
import { UserName } from '../profile/UserName';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { CaseTags } from './CaseTags';

export function CaseRow({ moderationCase }: Readonly<{ moderationCase: ModerationCase }>) {
  const styles = useStyles();
  const owner = useProfile(moderationCase.targetOwnerId);
  const [snapshot] = moderationCase.snapshots;
  const thumbnailKey = snapshot?.thumbnailKey;
  const uri = useEvidenceUrls(moderationCase)?.[thumbnailKey ?? ''];
  const excerpt = snapshot ? snapshot.title || getEvidenceText(snapshot) : '';
  return (
    <Card onPress={() => router.push(`/moderation/${moderationCase.id}`)}>
      <Row gap={12} padding={12}>
        <Column gap={4} grow>
          <CaseTags moderationCase={moderationCase} />
          {excerpt !== '' && (
            <AppText variant="cardTitle" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
          <AppText variant="detail" color="accentText">
            {formatReportSummary(moderationCase)}
          </AppText>
          <Row gap={8}>
            <UserName profile={owner} variant="label" />
            <AppText variant="caption" color="textMuted">
              {formatTimestamp(moderationCase.statusChangedAt)}
            </AppText>
          </Row>
        </Column>
        {!!thumbnailKey && (
          <Image
            source={uri}
            recyclingKey={thumbnailKey}
            cachePolicy="memory"
            accessibilityLabel=""
            style={styles.thumbnail}
          />
        )}
      </Row>
    </Card>
  );
}
