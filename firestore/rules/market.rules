match /marketItems/{itemId} {
  function getEditableKeys() {
    return ['title', 'category', 'condition', 'price', 'swapAccepted', 'description', 'course',
      'isbn', 'city', 'photos', 'searchTokens', 'updatedAt'];
  }

  function hasValidTextbookFields(item) {
    return (item.category == 'textbooks' || (item.course == null && item.isbn == null))
      && (item.course == null || isText(item.course, 1, 80))
      && (item.isbn == null || item.isbn.matches('97[89][0-9]{10}|[0-9]{9}[0-9X]'));
  }

  // Only bounded: the app checks each result against its text, so a forged token matches nothing.
  function isSearchTokenList(tokens) {
    return tokens is list && tokens.size() <= 250 && tokens.join('').size() <= 5000;
  }

  function isValidItem(item) {
    return isText(item.title, 2, 80)
      && item.category in ['textbooks', 'bikes', 'tech', 'furniture', 'clothing', 'other']
      && item.condition in ['new', 'likeNew', 'good', 'worn']
      && isInteger(item.price, 0, 500000)
      && item.swapAccepted is bool
      && isText(item.description, 0, 2000)
      && hasValidTextbookFields(item)
      && item.city in ['cassino', 'rome']
      && isPhotoList(item.photos, 1, 6, 'public/' + request.auth.uid)
      && isSearchTokenList(item.searchTokens)
      && item.updatedAt == request.time;
  }

  function isOwnItem() {
    return isSelf(resource.data.ownerId)
      && resource.data.status in ['available', 'reserved', 'sold', 'hidden'];
  }

  // The editor's transaction reads a new item's id before it writes.
  allow get: if isActive() && (resource == null || isOwnItem()
    || (resource.data.status in ['available', 'reserved', 'sold']
      && !hasBlockWith(resource.data.ownerId)));
  allow list: if isActive() && (resource.data.status in ['available', 'reserved'] || isOwnItem());

  allow create: if isActive() && isWithinRateLimit('items') && isClientId(itemId)
    && hasNoCase('item_' + itemId)
    && hasExactKeys(request.resource.data,
      getEditableKeys().concat(['ownerId', 'status', 'reservedForId', 'createdAt']))
    && isSelf(request.resource.data.ownerId)
    && request.resource.data.status == 'available'
    && request.resource.data.reservedForId == null
    && request.resource.data.createdAt == request.time
    && isValidItem(request.resource.data);

  allow update: if isActive() && isOwnItem() && (request.resource.data.status == 'deleted'
    ? changesOnly(['status', 'updatedAt']) && request.resource.data.updatedAt == request.time
    : resource.data.status in ['available', 'reserved']
      && changesOnly(getEditableKeys()) && isValidItem(request.resource.data));

  match /offers/{buyerId} {
    function getItem() {
      return get(/databases/$(database)/documents/marketItems/$(itemId)).data;
    }

    // The cap of the price plus 50% is compared in integers.
    function hasValidTerms(offer, item) {
      return offer.isSwap is bool && (offer.note == null || isText(offer.note, 1, 300))
        && (offer.isSwap
          ? item.swapAccepted && offer.amount == null && offer.note != null
          : (item.price == 0
            ? offer.amount == null
            : offer.amount is int && offer.amount > 0 && offer.amount * 2 <= item.price * 3));
    }

    function isValidNewOffer(offer, item) {
      return hasExactKeys(offer,
          ['itemId', 'buyerId', 'sellerId', 'amount', 'isSwap', 'note', 'status', 'createdAt'])
        && offer.itemId == itemId && offer.buyerId == buyerId && offer.sellerId == item.ownerId
        && offer.status == 'pending' && offer.createdAt == request.time
        && item.status == 'available' && item.ownerId != buyerId && !hasBlockWith(item.ownerId)
        && isWithinRateLimit('offers') && hasValidTerms(offer, item);
    }

    // A pending offer expires after 7 days, whether or not the daily job has purged it.
    function isPendingOffer(offer) {
      return offer.status == 'pending' && request.time < offer.createdAt + duration.value(7, 'd');
    }

    function isClosedOffer(offer) {
      return offer.status != 'accepted' && !isPendingOffer(offer);
    }

    function isWithdrawal() {
      return isPendingOffer(resource.data) && request.resource.data.status == 'withdrawn'
        && changesOnly(['status']);
    }

    allow get: if isActive()
      && (isSelf(buyerId) || (isSelf(getItem().ownerId) && !hasBlockWith(buyerId)));
    allow list: if isActive() && isSelf(getItem().ownerId);

    allow create: if isActive() && isSelf(buyerId)
      && isValidNewOffer(request.resource.data, getItem());
    allow update: if isActive() && isSelf(buyerId) && (isWithdrawal()
      || (isClosedOffer(resource.data) && isValidNewOffer(request.resource.data, getItem())));
  }
}

// A buyer's offers on all items are one collection-group query.
match /{parentPath=**}/offers/{offerId} {
  allow list: if isActive() && isSelf(resource.data.buyerId);
}
