import { useTranslation } from 'react-i18next';
import { useProfile, useUniversity } from '../../hooks/profile/useProfile';
import { formatDate } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Avatar } from './Avatar';
import { ProfileLink } from './ProfileLink';
import { UserName } from './UserName';

/** `isLarge` is for the header of a profile. Elsewhere the summary links to that profile. */
type Props = Readonly<{ userId: string; isLarge?: boolean }>;

export function UserSummary({ userId, isLarge }: Props) {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  const university = useUniversity(profile?.universityId);
  // Anyone can pick a university, so it is shown only when an address proves it.
  const facts = profile && [
    profile.verified ? university?.shortName : t('profile.notVerified'),
    t('profile.joined', {
      date: formatDate(profile.createdAt, 'monthYear').replace(' ', '\u00A0'),
    }),
  ];
  const content = (
    <>
      <Avatar profile={profile} size={isLarge ? 64 : 44} />
      <Column grow>
        <UserName profile={profile} variant={isLarge ? 'heading' : 'cardTitle'} />
        {facts && (
          <AppText variant="caption" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </Column>
    </>
  );
  return isLarge ? (
    <Row gap={12}>{content}</Row>
  ) : (
    <ProfileLink userId={userId}>{content}</ProfileLink>
  );
}
