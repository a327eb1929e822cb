match /housingListings/{listingId} {
  function getRequiredKeys() {
    return ['type', 'title', 'description', 'priceMonthly', 'deposit', 'billsIncluded',
      'furnished', 'city', 'area', 'availableFrom', 'availableTo', 'effectiveAvailableTo',
      'photos', 'status', 'updatedAt'];
  }

  function getEditableKeys() {
    return getRequiredKeys().concat(['billsMonthly', 'buildingFeesMonthly', 'roomType',
      'flatmateCount', 'contractType', 'hasLandlordConsent']);
  }

  function hasValidOptionalFacts(listing) {
    return (listing.get('billsMonthly', null) == null
        || (isInteger(listing.billsMonthly, 0, 1000) && !listing.billsIncluded))
      && (listing.get('buildingFeesMonthly', null) == null
        || isInteger(listing.buildingFeesMonthly, 0, 1000))
      && (listing.get('roomType', null) == null
        || (listing.roomType in ['single', 'shared'] && listing.type != 'flat'))
      && (listing.get('flatmateCount', null) == null || isInteger(listing.flatmateCount, 0, 12))
      && listing.get('contractType', null) in [null, 'student', 'temporary', 'standard', 'sublet']
      && (listing.get('hasLandlordConsent', null) == null
        || (listing.hasLandlordConsent is bool && listing.type == 'takeover'));
  }

  function hasValidDates(listing) {
    return isCalendarDate(listing.availableFrom) && (listing.availableTo == null
      ? listing.type != 'takeover' && listing.effectiveAvailableTo == '9999-12-31'
      : isCalendarDate(listing.availableTo) && listing.availableTo > listing.availableFrom
        && listing.effectiveAvailableTo == listing.availableTo);
  }

  function isValidListing(listing) {
    return listing.type in ['room', 'flat', 'takeover']
      && isText(listing.title, 5, 80)
      && isText(listing.description, 0, 2000)
      && isInteger(listing.priceMonthly, 50, 3000)
      && (listing.deposit == null || isInteger(listing.deposit, 0, 20000))
      && listing.billsIncluded is bool
      && listing.furnished is bool
      && listing.area in getAreaIdsByCity()[listing.city]
      && hasValidDates(listing)
      && hasValidOptionalFacts(listing)
      && isPhotoList(listing.photos, 1, 8, 'public/' + request.auth.uid)
      && listing.updatedAt == request.time;
  }

  function isOwnListing() {
    return isSelf(resource.data.ownerId) && resource.data.status in ['active', 'taken', 'hidden'];
  }

  // The editor's transaction reads a new listing's id before it writes.
  allow get: if isActive() && (resource == null || isOwnListing()
    || (resource.data.status in ['active', 'taken'] && !hasBlockWith(resource.data.ownerId)));
  allow list: if isActive() && (resource.data.status == 'active' || isOwnListing());

  allow create: if isActive() && isWithinRateLimit('listings') && isClientId(listingId)
    && hasNoCase('listing_' + listingId)
    && request.resource.data.keys().hasAll(getRequiredKeys())
    && request.resource.data.keys().hasOnly(getEditableKeys().concat(['ownerId', 'createdAt']))
    && isSelf(request.resource.data.ownerId)
    && request.resource.data.status == 'active'
    && request.resource.data.createdAt == request.time
    && isValidListing(request.resource.data);

  allow update: if isActive() && isOwnListing() && (request.resource.data.status == 'deleted'
    ? changesOnly(['status', 'updatedAt']) && request.resource.data.updatedAt == request.time
    : resource.data.status != 'hidden' && request.resource.data.status in ['active', 'taken']
      && changesOnly(getEditableKeys()) && isValidListing(request.resource.data));
}

match /rentStatistics/{statisticsId} {
  allow get: if isActive();
}
