import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFlashes, useFlashListener } from '../../hooks/feed/useFlashes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../styles/feed/FlashStrip.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FlashTile } from './FlashTile';

const TILE_HEIGHT = 140;
// A new Flash must come into view, not stay to the left of it.
const SCROLL_ANCHORING = { disabled: true };

/** Memoized, because the feed re-renders with every page and like. */
export const FlashStrip = memo(function FlashStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { flashes, now } = useFlashes();
  const { hasFailed, fetchNextPage, restartListener } = useFlashListener();
  const size = { height: TILE_HEIGHT * Math.max(1, useWindowDimensions().fontScale) };

  function renderStatus() {
    if (hasFailed) {
      return (
        <View style={[styles.status, size]}>
          <AppText variant="detail" color="textMuted" align="center">
            {t('common.loadFailed')}
          </AppText>
          <Button variant="text" label={t('common.retry')} onPress={restartListener} />
        </View>
      );
    }
    if (flashes?.length) return null;
    if (!flashes && isOnline) {
      return (
        <View role="progressbar" aria-label={t('common.loading')} style={[styles.status, size]} />
      );
    }
    return (
      <View style={[styles.status, size]}>
        <AppText variant="detail" color="textMuted" align="center">
          {t(flashes ? 'feed.noFlashes' : 'common.notCached')}
        </AppText>
      </View>
    );
  }

  return (
    <View role="region" aria-label={t('feed.kinds.flash')} style={[styles.strip, size]}>
      <FlashList
        horizontal
        data={flashes}
        renderItem={({ item }) => (
          <View style={size}>
            <FlashTile flash={item} now={now} />
          </View>
        )}
        keyExtractor={(flash) => flash.id}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onEndReached={fetchNextPage}
        ListHeaderComponent={
          <Touchable
            onPress={() => router.push('/posts/new?kind=flash')}
            style={[styles.addTile, size]}
          >
            <Icon name="flash-outline" size={26} color="accentText" />
            <AppText variant="captionBold" color="accentText" align="center">
              {t('feed.newFlash')}
            </AppText>
          </Touchable>
        }
        ListFooterComponent={renderStatus()}
      />
    </View>
  );
});
