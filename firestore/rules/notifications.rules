function isNotificationSettingList(settings) {
  return settings is list && settings.size() == settings.toSet().size()
    && settings.hasOnly(
      ['messages', 'offers', 'comments', 'listings', 'savedSearches', 'moderation', 'email']);
}

match /users/{userId}/notifications/{notificationId} {
  allow read: if isSelf(userId) && isActive();
  allow update: if isSelf(userId) && isActive()
    && changesOnly(['isRead']) && request.resource.data.isRead == true;
}
