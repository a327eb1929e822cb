import { getNearbyAreaIds } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import {
  buildHousingCriteria,
  buildMarketCriteria,
  buildSavedSearchDocument,
} from './builders/savedSearch';

/** A room near Sapienza or a bike that Giulia posts notifies Marco; his textbook notifies her. */
export async function seedSaved(db: Firestore): Promise<void> {
  const areaIds = getNearbyAreaIds('rome', 'sapienza');
  const documents = {
    'marco/favorites/listing': { targetIds: ['listing-4', 'listing-0'] },
    'marco/favorites/item': { targetIds: ['item-0'] },
    'marco/savedSearches/0': buildSavedSearchDocument(
      buildHousingCriteria({ type: 'room', maxPrice: 550, areaIds }),
    ),
    'marco/savedSearches/1': buildSavedSearchDocument(
      buildMarketCriteria({ category: 'bikes', maxPrice: 100 }),
    ),
    'giulia/favorites/listing': { targetIds: ['listing-2', 'listing-1'] },
    'giulia/savedSearches/0': buildSavedSearchDocument(
      buildMarketCriteria({ category: 'textbooks', text: 'fisica' }),
    ),
  };
  await Promise.all(
    Object.entries(documents).map(([path, data]) => db.doc(`users/${path}`).set(data)),
  );
}
