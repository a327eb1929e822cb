import type { MarketSearch } from '@cortile/domain';
import { useMarketSearchStore } from '../../stores/market/marketSearchStore';
import { useCurrentUser } from '../profile/useCurrentUser';
import { useDebouncedValue } from '../useDebouncedValue';

/** `search.text` follows `inputText` once typing pauses, and at once when the field is cleared. */
export function useMarketSearch(): { search: MarketSearch; inputText: string } {
  const homeCity = useCurrentUser().city;
  const { city, text: inputText, ...criteria } = useMarketSearchStore();
  const debouncedText = useDebouncedValue(inputText.trim());
  const text = inputText === '' ? '' : debouncedText;
  return { search: { ...criteria, city: city ?? homeCity, text }, inputText };
}
