function isSelf(userId) {
  return request.auth != null && request.auth.uid == userId;
}

function getCaller() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
}

// An ID token outlives suspension and deletion by up to an hour, so the status is read each time.
function isActive() {
  return request.auth != null && getCaller().status == 'active';
}

function hasBlockWith(userId) {
  return userId in getCaller().blockedIds || userId in getCaller().blockedByIds;
}

// A trigger counts each kind of write, and sets this field when a window is full.
function isWithinRateLimit(name) {
  return getCaller().get(['rateLimitedUntil', name], 0) <= request.time.toMillis();
}

function hasExactKeys(data, keys) {
  return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
}

function changesOnly(keys) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
}

// Ids that a client picks become parts of derived ids and of links.
function isClientId(id) {
  return id.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}');
}

function isText(value, min, max) {
  return value is string && value.size() <= max && value.trim().size() >= min;
}

function isInteger(value, min, max) {
  return value is int && value >= min && value <= max;
}

function isCalendarDate(value) {
  return value is string && value.matches(
    '20[0-9]{2}-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)'
    + '|20([02468][048]|[13579][26])-02-29');
}

// One match over the joined list: a check per photo would use a third of the expression limit.
// The repetition count stops one element from holding two URLs.
function isPhotoList(photos, min, max, keyPrefix) {
  return photos is list && photos.size() >= min && photos.size() <= max
    && (photos.size() == 0 || (photos.join(' ') + ' ').matches(
      '([a-z]{1,10}://' + keyPrefix + '/[A-Za-z0-9_-]{1,64}[.]jpg ){' + string(photos.size()) + '}'));
}
