import type { RentStatistics } from '@cortile/domain';
import { getDocumentReference } from '../firebase/firestore';
import { fetchRecord } from '../firebase/queries';

export function fetchRentStatistics(statisticsId: string) {
  return fetchRecord<RentStatistics>(getDocumentReference('rentStatistics', statisticsId));
}
