match /users/{userId}/favorites/{targetType} {
  function isTargetIdList(ids) {
    return ids is list && ids.size() <= 500
      && ids.join('').size() <= 64 * ids.size() && ids.join('').matches('[A-Za-z0-9-]*');
  }

  allow get: if isSelf(userId) && isActive();
  allow create, update: if isSelf(userId) && isActive() && targetType in ['listing', 'item']
    && hasExactKeys(request.resource.data, ['targetIds'])
    && isTargetIdList(request.resource.data.targetIds);
}

match /users/{userId}/savedSearches/{searchId} {
  function isPriceFilter(euros) {
    return euros == null || (euros is number && euros >= 0 && euros <= 100000);
  }

  function areListingFilters(filters, city) {
    return hasExactKeys(filters,
        ['minPrice', 'maxPrice', 'areaIds', 'type', 'billsIncluded', 'furnished', 'moveInDate'])
      && filters.areaIds is list && filters.areaIds.size() <= 30
      && filters.areaIds.hasOnly(getAreaIdsByCity()[city])
      && filters.type in [null, 'room', 'flat', 'takeover']
      && filters.billsIncluded is bool
      && filters.furnished is bool
      && (filters.moveInDate == null || isCalendarDate(filters.moveInDate));
  }

  function areItemFilters(filters) {
    return hasExactKeys(filters, ['minPrice', 'maxPrice', 'text', 'category'])
      && isText(filters.text, 0, 100)
      && filters.category in [null, 'textbooks', 'bikes', 'tech', 'furniture', 'clothing', 'other'];
  }

  // Only typed and bounded: a forged value changes no alerts but those of its writer.
  function hasValidDerivedFields(search) {
    return isText(search.criteriaKey, 1, 2000)
      && search.matchKeys is list && search.matchKeys.size() <= 30
      && search.matchKeys.join('').size() <= 3000
      && hasExactKeys(search.priceBounds, ['min', 'max'])
      && search.priceBounds.min is number && search.priceBounds.max is number;
  }

  function isValidSearch(search) {
    return hasExactKeys(search,
        ['targetType', 'city', 'filters', 'criteriaKey', 'matchKeys', 'priceBounds', 'createdAt'])
      && search.city in ['cassino', 'rome']
      && ((search.targetType == 'listing' && areListingFilters(search.filters, search.city))
        || (search.targetType == 'item' && areItemFilters(search.filters)))
      && isPriceFilter(search.filters.minPrice) && isPriceFilter(search.filters.maxPrice)
      && hasValidDerivedFields(search)
      && search.createdAt == request.time;
  }

  allow read, delete: if isSelf(userId) && isActive();
  // Ten possible ids limit a user to ten searches.
  allow create: if isSelf(userId) && isActive() && searchId.matches('[0-9]')
    && isValidSearch(request.resource.data);
}
