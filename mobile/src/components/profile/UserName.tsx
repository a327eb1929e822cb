import type { Profile } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDisplayName } from '../../utils/profile/displayName';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

type Props = Readonly<{
  profile: Profile | null | undefined;
  variant?: 'heading' | 'cardTitle' | 'label';
}>;

/** Every name is shown through this, so the verified badge is always beside it. */
export function UserName({ profile, variant = 'cardTitle' }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={4} style={{ flexShrink: 1 }}>
      <AppText variant={variant} numberOfLines={variant === 'heading' ? 2 : 1}>
        {getDisplayName(profile) ?? '…'}
      </AppText>
      {profile?.verified && (
        <View accessible role="img" aria-label={t('profile.verified')}>
          <Icon name="checkmark-circle" size={17} color="verifiedBadge" />
        </View>
      )}
    </Row>
  );
}
