import { createOfferFormSchema, type MarketItem, type OfferTerms } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeOffer } from '../../services/market/offerWrites';
import { showToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { useSchemaForm } from '../useSchemaForm';

const INITIAL_VALUES = { isSwap: false, amount: '', note: '' };

/** The offer sheet's state. It lives outside the sheet, so closing that keeps what was typed. */
export function useOfferForm(item: MarketItem) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(createOfferFormSchema(item), INITIAL_VALUES);
  const { mutate, isPending } = useMutation({
    mutationFn: (terms: OfferTerms) => makeOffer(item, userId, terms),
    onSuccess() {
      form.reset();
      showToast(t('market.offerSent'));
    },
    // Also after a failure, because the sheet's modal would cover the error toast.
    onSettled: () => setIsOpen(false),
  });
  return {
    form,
    isOpen,
    isSending: isPending,
    openSheet: () => setIsOpen(true),
    closeSheet: () => setIsOpen(false),
    submitForm: form.handleSubmit((terms) => mutate(terms)),
  };
}

export type OfferFormState = ReturnType<typeof useOfferForm>;
