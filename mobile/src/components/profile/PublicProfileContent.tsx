import { hasBlockWith, type Profile } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenConversation } from '../../hooks/chat/useConversations';
import { useBlock } from '../../hooks/moderation/useSafetyActions';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { useStyles } from '../../styles/profile/PublicProfileContent.styles';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from '../ui/EmptyState';
import { SubmitButton } from '../ui/SubmitButton';
import { OwnerContent } from './OwnerContent';

export function PublicProfileContent({ profile }: Readonly<{ profile: Profile }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const { action, isBlocked, name } = useBlock(profile.id);
  const { openConversation, isOpening } = useOpenConversation();
  if (isBlocked) {
    return (
      <EmptyState
        icon="ban-outline"
        title={t('moderation.profile.blockedTitle', { name })}
        message={t('moderation.profile.blockedMessage')}
        action={action}
      />
    );
  }
  // One text for both causes, so that the screen does not tell a user who has blocked them.
  if (profile.isSuspended || hasBlockWith(user, profile.id)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('moderation.profile.unavailableTitle')}
        message={t('moderation.profile.unavailableMessage')}
        action={{ label: t('common.goBack'), onPress: navigateBack }}
      />
    );
  }
  const messageButton = profile.id !== user.id && (
    <View style={styles.messageButton}>
      <SubmitButton
        icon="chatbubble"
        label={t('moderation.profile.message')}
        isLoading={isOpening}
        onPress={() => openConversation({ contextType: 'none', recipientId: profile.id })}
      />
    </View>
  );
  return <OwnerContent ownerId={profile.id} header={messageButton} />;
}
