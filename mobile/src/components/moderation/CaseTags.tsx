import { hasPendingAppeal, type ModerationCase } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';

export function CaseTags({ moderationCase }: Readonly<{ moderationCase: ModerationCase }>) {
  const { t } = useTranslation();
  const { targetType, hiddenBy, hasSuspension } = moderationCase;
  return (
    <Row gap={4} wrap>
      <Tag label={t(`moderation.targetTypes.${targetType}`)} />
      {hiddenBy && <Tag variant="warning" label={t(`moderation.queue.hiddenBy.${hiddenBy}`)} />}
      {hasSuspension && <Tag variant="warning" label={t('moderation.queue.suspended')} />}
      {hasPendingAppeal(moderationCase) && (
        <Tag variant="highlight" label={t('moderation.appeal.title')} />
      )}
    </Row>
  );
}
