match /users/{userId} {
  // Any status: the app reads this document to learn of a suspension or deletion.
  allow get: if isSelf(userId);
  allow update: if isSelf(userId) && resource.data.status == 'active'
    && changesOnly(['locale', 'disabledNotifications'])
    && request.resource.data.locale in ['en', 'it']
    && isNotificationSettingList(request.resource.data.disabledNotifications);
}

match /profiles/{userId} {
  allow get: if isActive();
}

match /universities/{universityId} {
  // Profile setup reads the list before the user document exists.
  allow read: if request.auth != null
    && (!exists(/databases/$(database)/documents/users/$(request.auth.uid)) || isActive());
}
