import { ITEM_CATEGORIES, ITEM_CONDITIONS, ITEM_SORTS, type OfferTerms } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { formatCents } from '../format';

export function formatItemPrice(cents: number): string {
  return cents === 0 ? i18n.t('market.free') : formatCents(cents);
}

export function formatOfferTerms({ amount, isSwap }: OfferTerms): string {
  return isSwap ? i18n.t('market.swap') : formatItemPrice(amount ?? 0);
}

export function getCategoryOptions() {
  return ITEM_CATEGORIES.map((value) => ({ value, label: i18n.t(`market.categories.${value}`) }));
}

export function getConditionOptions() {
  return ITEM_CONDITIONS.map((value) => ({ value, label: i18n.t(`market.conditions.${value}`) }));
}

export function getItemSortOptions() {
  return ITEM_SORTS.map((value) => ({ value, label: i18n.t(`market.sorts.${value}`) }));
}
