import type { Conversation } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../styles/chat/ContextCard.styles';
import { formatCents } from '../../utils/format';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

export function ContextCard({ conversation }: Readonly<{ conversation: Conversation }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { context, contextId } = conversation;
  if (!context) return null;
  return (
    <Card onPress={() => router.push(`/listings/${contextId}`)} style={styles.card}>
      <Row gap={8} padding={8}>
        {context.photo !== null && <MediaImage url={context.photo} style={styles.photo} />}
        <Column grow>
          <AppText variant="bodyBold" numberOfLines={1}>
            {context.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCents(context.priceCents)} {t('housing.perMonth')}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={20} />
      </Row>
    </Card>
  );
}
