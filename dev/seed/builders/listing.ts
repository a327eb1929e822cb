import { toListingFields, type Listing, type ListingContent } from '@cortile/domain';

export function buildListingContent(
  ownerId: string,
  overrides: Partial<ListingContent> = {},
): ListingContent {
  return {
    type: 'room',
    title: 'Bright single room near Sapienza',
    description:
      'Quiet room with a desk and a balcony, eight minutes on foot from the main campus.',
    priceMonthly: 480,
    deposit: null,
    billsIncluded: false,
    furnished: false,
    city: 'rome',
    area: 'rome-san-lorenzo',
    availableFrom: '2027-02-01',
    availableTo: null,
    photos: [`memory://public/${ownerId}/room.jpg`],
    ...overrides,
  };
}

export type ListingOverrides = Partial<Omit<Listing, 'id' | 'ownerId'>>;

/** A stored listing. Both Firestore SDKs write its `Date` values as timestamps. */
export function buildListingDocument(ownerId: string, overrides: ListingOverrides = {}) {
  const {
    status = 'active',
    createdAt = Date.now(),
    updatedAt = createdAt,
    staleReminder,
    ...content
  } = overrides;
  return {
    ...toListingFields(buildListingContent(ownerId, content)),
    ownerId,
    status,
    createdAt: new Date(createdAt),
    updatedAt: new Date(updatedAt),
    ...(staleReminder && {
      staleReminder: {
        ...staleReminder,
        listingUpdatedAt: new Date(staleReminder.listingUpdatedAt),
        closesAt: new Date(staleReminder.closesAt),
      },
    }),
  };
}
