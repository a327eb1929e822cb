import { getOfferAmountBounds, OFFER_NOTE_LENGTH, type MarketItem } from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OfferFormState } from '../../hooks/market/useOfferForm';
import { formatCents } from '../../utils/format';
import { formatItemPrice } from '../../utils/market/itemText';
import { AppText } from '../ui/AppText';
import { FormAmountField, FormChipField, FormTextField } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

type Props = Readonly<{ item: MarketItem; offerForm: OfferFormState }>;

export function OfferSheet({ item, offerForm }: Props) {
  const { t } = useTranslation();
  const { form, isSending, closeSheet, submitForm } = offerForm;
  const isSwap = useWatch({ control: form.control, name: 'isSwap' });
  const isFree = item.price === 0;
  const isAvailable = item.status === 'available';
  const { min, max } = getOfferAmountBounds(item.price);
  return (
    <Sheet title={t(isFree ? 'market.askForIt' : 'market.makeOffer')} onClose={closeSheet}>
      <AppText color="textMuted">
        {item.title} · <AppText variant="bodyBold">{formatItemPrice(item.price)}</AppText>
      </AppText>
      {(item.swapAccepted || isSwap) && (
        <FormChipField
          form={form}
          name="isSwap"
          label={t('market.offerType')}
          options={[
            { value: false, label: t(isFree ? 'market.free' : 'market.money') },
            { value: true, label: t('market.swap') },
          ]}
        />
      )}
      {!isSwap && !isFree && (
        <FormAmountField
          form={form}
          name="amount"
          label={t('market.amount')}
          hint={t('market.amountHint', { min: formatCents(min), max: formatCents(max) })}
        />
      )}
      <FormTextField
        form={form}
        name="note"
        label={t(isSwap ? 'market.swapNote' : 'market.optionalNote')}
        placeholder={t(isSwap ? 'market.swapNotePlaceholder' : 'market.notePlaceholder')}
        lengthLimit={OFFER_NOTE_LENGTH.max}
        multiline
      />
      {!isAvailable && <Notice icon="alert-circle" title={t('errors.not_found')} />}
      <SubmitButton
        label={t(isFree ? 'market.sendRequest' : 'market.sendOffer')}
        disabled={!isAvailable}
        isLoading={isSending}
        onPress={submitForm}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('market.offerLifetime')}
      </AppText>
    </Sheet>
  );
}
