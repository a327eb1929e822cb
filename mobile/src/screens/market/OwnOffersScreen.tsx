import type { Offer } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OwnOfferRow } from '../../components/market/OwnOfferRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useOwnOffers } from '../../hooks/market/useOffers';

const ROW_HEIGHT = 96;

function renderOfferRow({ offer }: { offer: Offer }) {
  return <OwnOfferRow offer={offer} />;
}

export function OwnOffersScreen() {
  const { t } = useTranslation();
  const offers = useOwnOffers();
  return (
    <Screen header={<ScreenHeader title={t('profile.myOffers')} />}>
      <PagedList
        list={offers}
        renderRow={renderOfferRow}
        rowHeight={ROW_HEIGHT}
        emptyState={{
          icon: 'pricetag-outline',
          title: t('market.noOffers'),
          message: t('market.noOwnOffersMessage'),
          action: { label: t('market.browse'), onPress: () => router.dismissTo('/market') },
        }}
      />
    </Screen>
  );
}
