import type { Post } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFlashes } from '../../hooks/feed/useFlashes';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

function showFlash(flash: Post | undefined): void {
  if (flash) router.setParams({ id: flash.id });
}

/** Steps through the strip's Flashes. */
export function FlashPager({ flashId }: Readonly<{ flashId: string }>) {
  const { t } = useTranslation();
  const { flashes = [] } = useFlashes();
  const index = flashes.findIndex(({ id }) => id === flashId);
  if (index === -1 || flashes.length === 1) return null;
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('feed.previousFlash')}
        disabled={index === 0}
        onPress={() => showFlash(flashes[index - 1])}
      />
      <AppText variant="label">{`${index + 1} / ${flashes.length}`}</AppText>
      <IconButton
        icon="chevron-forward"
        label={t('feed.nextFlash')}
        disabled={index === flashes.length - 1}
        onPress={() => showFlash(flashes[index + 1])}
      />
    </Row>
  );
}
