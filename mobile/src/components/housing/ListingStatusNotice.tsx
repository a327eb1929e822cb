import { buildReportTarget, getUnansweredReminder, type Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { Notice } from '../ui/Notice';
import { AvailabilityPrompt } from './AvailabilityPrompt';

type Props = Readonly<{ listing: Listing; isOwner: boolean }>;

export function ListingStatusNotice({ listing, isOwner }: Props) {
  const { t } = useTranslation();
  const reminder = isOwner ? getUnansweredReminder(listing) : null;
  if (listing.status === 'active') {
    return reminder && <AvailabilityPrompt listing={listing} closesAt={reminder.closesAt} />;
  }
  if (listing.status === 'hidden') {
    const target = buildReportTarget('listing', listing.id, listing.ownerId);
    return <HiddenNotice target={target} title={t('housing.statusNotices.hidden')} />;
  }
  const texts =
    reminder && listing.status === 'taken'
      ? { title: t('housing.stale.closedTitle'), message: t('housing.stale.closedMessage') }
      : { title: t(`housing.statusNotices.${listing.status}`) };
  return <Notice variant="neutral" icon="information-circle" {...texts} />;
}
