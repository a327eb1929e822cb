match /conversations/{conversationId} {
  allow get: if isActive() && request.auth.uid in resource.data.memberIds;
  // Both arrays are subsets of memberIds.
  allow list: if isActive()
    && (request.auth.uid in resource.data.visibleToIds
      || request.auth.uid in resource.data.unreadByIds);

  match /messages/{clientId} {
    function getMemberIds() {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds;
    }

    function canReachRecipient() {
      let recipientId = getMemberIds().removeAll([request.auth.uid])[0];
      return !hasBlockWith(recipientId)
        && get(/databases/$(database)/documents/users/$(recipientId)).data.status == 'active';
    }

    function isValidMessage(message) {
      return hasExactKeys(message,
          ['clientId', 'conversationId', 'senderId', 'type', 'text', 'createdAt'])
        && isClientId(clientId)
        && message.clientId == clientId
        && message.conversationId == conversationId
        && isSelf(message.senderId)
        && message.type == 'text'
        && isText(message.text, 1, 4000)
        && message.createdAt == request.time;
    }

    allow read: if isActive() && request.auth.uid in getMemberIds();
    allow create: if isActive() && request.auth.uid in getMemberIds()
      && canReachRecipient() && isValidMessage(request.resource.data);
  }
}
