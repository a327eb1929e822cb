import type { Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useListingActions } from '../../hooks/housing/useListingActions';
import { formatDate } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { SectionCard } from '../ui/SectionCard';
import { SubmitButton } from '../ui/SubmitButton';

type Props = Readonly<{ listing: Listing; closesAt: number }>;

export function AvailabilityPrompt({ listing, closesAt }: Props) {
  const { t } = useTranslation();
  const { isPending, confirmAvailability } = useListingActions(listing);
  return (
    <SectionCard icon="time-outline" title={t('housing.stale.title')}>
      <AppText variant="detail" color="textMuted">
        {t('housing.stale.message', { date: formatDate(closesAt, 'weekdayDayMonth') })}
      </AppText>
      <SubmitButton
        label={t('housing.stale.confirm')}
        isLoading={isPending}
        onPress={confirmAvailability}
      />
    </SectionCard>
  );
}
