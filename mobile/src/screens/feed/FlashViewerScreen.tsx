import { FLASH_LIFETIME_MS } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FlashPager } from '../../components/feed/FlashPager';
import { PostActions } from '../../components/feed/PostActions';
import { PostHeader } from '../../components/feed/PostHeader';
import { Gallery } from '../../components/media/Gallery';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { ToneScope } from '../../components/ui/ThemeProvider';
import { usePost } from '../../hooks/feed/usePosts';
import { useRouteId } from '../../hooks/useRouteId';
import { useStyles } from '../../styles/feed/FlashViewerScreen.styles';
import { navigateBack } from '../../utils/navigation';

export function FlashViewerScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = usePost(useRouteId());
  const { data: flash, now } = query;
  if (!flash?.expiresAt) {
    return (
      <RecordFallback query={query} title={t('feed.kinds.flash')} goneTitle={t('feed.gone')} />
    );
  }
  const hasPhoto = flash.photos.length > 0;
  return (
    <View role="main" style={styles.screen}>
      <ToneScope tone="primary">
        <View style={styles.column}>
          <ProgressBar
            label={t('feed.timeLeft')}
            fraction={Math.min(1, (flash.expiresAt - now) / FLASH_LIFETIME_MS)}
          />
          <Row gap={4}>
            <Column grow>
              <PostHeader post={flash} onDeleted={navigateBack} />
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
          </Row>
          <ScrollView key={flash.id} contentContainerStyle={styles.content}>
            {hasPhoto && (
              <Card>
                <Gallery photos={flash.photos} aspectRatio={1} />
              </Card>
            )}
            <AppText selectable variant={hasPhoto ? 'heading' : 'title'} align="center">
              {flash.text}
            </AppText>
          </ScrollView>
          <Card>
            <PostActions post={flash} onCommentPress={() => router.push(`/posts/${flash.id}`)} />
          </Card>
          <FlashPager flashId={flash.id} />
        </View>
      </ToneScope>
    </View>
  );
}
