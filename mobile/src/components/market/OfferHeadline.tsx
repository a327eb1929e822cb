import { getOfferStatus, type Offer } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useMountTime } from '../../hooks/market/useMountTime';
import { formatTimestamp } from '../../utils/format';
import { formatOfferTerms } from '../../utils/market/itemText';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';

const TAG_VARIANTS = {
  pending: 'warning',
  accepted: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
  expired: 'neutral',
} as const;

/** An offer's terms, time and status on one line. */
export function OfferHeadline({ offer }: Readonly<{ offer: Offer }>) {
  const { t } = useTranslation();
  const status = getOfferStatus(offer, useMountTime());
  return (
    <Row gap={8} justify="space-between" wrap>
      <AppText variant="heading" color="accentText">
        {formatOfferTerms(offer)}
        <AppText variant="caption" color="textMuted">
          {` · ${formatTimestamp(offer.createdAt)}`}
        </AppText>
      </AppText>
      <Tag variant={TAG_VARIANTS[status]} label={t(`market.offerStatuses.${status}`)} />
    </Row>
  );
}
