import type { Conversation } from '@cortile/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useContextSummary } from '../../hooks/chat/useContextSummary';
import { useStyles } from '../../styles/chat/ContextCard.styles';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

export function ContextCard({ conversation }: Readonly<{ conversation: Conversation }>) {
  const styles = useStyles();
  const summary = useContextSummary(conversation);
  if (!summary) return null;
  const { title, description, icon, photo, path, statusTag } = summary;
  return (
    <Card onPress={path ? () => router.push(path) : undefined} style={styles.card}>
      <Row gap={8} padding={8}>
        {photo ? (
          <MediaImage url={photo} style={styles.photo} />
        ) : (
          <View style={[styles.photo, styles.placeholder]}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <Column grow>
          <AppText variant="bodyBold" numberOfLines={1}>
            {title}
          </AppText>
          <Row gap={6} wrap>
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
            {statusTag && <Tag {...statusTag} />}
          </Row>
        </Column>
        {!!path && <Icon name="chevron-forward" size={20} />}
      </Row>
    </Card>
  );
}
