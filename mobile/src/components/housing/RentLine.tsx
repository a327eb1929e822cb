import type { Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { formatEuros } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';

type Props = Readonly<{ listing: Listing; variant: 'heading' | 'title' }>;

export function RentLine({ listing, variant }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={8}>
      <AppText variant={variant} color="accentText" grow>
        {formatEuros(listing.priceMonthly)}{' '}
        <AppText color="textMuted">{t('housing.perMonth')}</AppText>
      </AppText>
      {listing.billsIncluded && <Tag variant="success" label={t('housing.billsBadge')} />}
    </Row>
  );
}
