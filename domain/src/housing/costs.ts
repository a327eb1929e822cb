import type { ListingContent } from './listing';

/** The cap of Law 392/1978, article 11. It counts rent alone, without bills or fees. */
const MAX_DEPOSIT_MONTHS = 3;

/** Unless `isComplete`, a part is unknown and `amount` is only a lower bound. */
export type CostTotal = { amount: number; isComplete: boolean };

type CostFields = Pick<
  ListingContent,
  'priceMonthly' | 'deposit' | 'billsIncluded' | 'billsMonthly' | 'buildingFeesMonthly'
>;

function sumCosts(amounts: readonly (number | null | undefined)[]): CostTotal {
  const knownAmounts = amounts.filter((amount) => typeof amount === 'number');
  return {
    amount: knownAmounts.reduce((sum, amount) => sum + amount, 0),
    isComplete: knownAmounts.length === amounts.length,
  };
}

/** `moveIn` is the first month's total plus the deposit. */
export function computeListingCosts(listing: CostFields): Record<'monthly' | 'moveIn', CostTotal> {
  const monthlyAmounts = [
    listing.priceMonthly,
    listing.billsIncluded ? 0 : listing.billsMonthly,
    listing.buildingFeesMonthly,
  ];
  return {
    monthly: sumCosts(monthlyAmounts),
    moveIn: sumCosts([...monthlyAmounts, listing.deposit]),
  };
}

export function getMaxDeposit(priceMonthly: number): number {
  return priceMonthly * MAX_DEPOSIT_MONTHS;
}

export function exceedsDepositCap(listing: Pick<CostFields, 'priceMonthly' | 'deposit'>): boolean {
  return (listing.deposit ?? 0) > getMaxDeposit(listing.priceMonthly);
}
