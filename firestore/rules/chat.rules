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

    function hasContentKeys(message, keys) {
      return hasExactKeys(message,
        ['clientId', 'conversationId', 'senderId', 'type', 'createdAt'].concat(keys));
    }

    function isAttachment(message, metadataKey, extensions) {
      return hasContentKeys(message, ['mediaUrl', metadataKey])
        && message.mediaUrl.matches('[a-z]{1,10}://conversations/' + request.auth.uid + '/'
          + conversationId + '/[A-Za-z0-9_-]{1,64}[.](' + extensions + ')');
    }

    // A past `startsAt` is valid, because the outbox can deliver late. The upper bound is 180 days,
    // and 2 more for the time of day and the sender's clock.
    function isProposal(message) {
      return hasContentKeys(message, ['kind', 'startsAt', 'place'])
        && message.kind in ['viewing', 'videoTour', 'handover']
        && isInteger(message.startsAt, 0, (request.time + duration.value(182, 'd')).toMillis())
        && isText(message.place, 1, 200);
    }

    // The derived ids allow one answer, by the other member, and one cancellation, by either.
    function isResponse(message) {
      let proposal = get(
        /databases/$(database)/documents/conversations/$(conversationId)/messages/$(message.proposalId)
      ).data;
      return hasContentKeys(message, ['proposalId', 'decision', 'kind', 'startsAt'])
        && proposal.type == 'proposal'
        && message.kind == proposal.kind && message.startsAt == proposal.startsAt
        && (message.decision == 'cancelled'
          ? clientId == message.proposalId + '-cancellation'
          : clientId == message.proposalId + '-answer'
            && message.decision in ['accepted', 'declined'] && !isSelf(proposal.senderId));
    }

    function isValidContent(message) {
      return (message.type == 'text' && hasContentKeys(message, ['text'])
          && isText(message.text, 1, 4000))
        || (message.type == 'preset' && hasContentKeys(message, ['presetId'])
          && message.presetId in ['availability', 'available', 'unavailable', 'visit',
            'visitAllowed', 'contract', 'contractRegistered', 'contractUnregistered', 'bills',
            'billsIncluded', 'billsExcluded'])
        || (message.type == 'proposal' && isProposal(message))
        || (message.type == 'photo' && isAttachment(message, 'aspectRatio', 'jpg')
          && message.aspectRatio is number
          && message.aspectRatio >= 0.75 && message.aspectRatio <= 2)
        || (message.type == 'video' && isAttachment(message, 'durationSec', 'mp4|mov')
          && isInteger(message.durationSec, 1, 60))
        || (message.type == 'voice' && isAttachment(message, 'durationSec', 'm4a')
          && isInteger(message.durationSec, 1, 120));
    }

    function isValidMessage(message) {
      return isClientId(clientId)
        && message.clientId == clientId
        && message.conversationId == conversationId
        && isSelf(message.senderId)
        && message.createdAt == request.time
        && (clientId.matches('.*-(answer|cancellation)')
          ? message.type == 'response' && isResponse(message)
          : isValidContent(message));
    }

    allow read: if isActive() && request.auth.uid in getMemberIds();
    allow create: if isActive() && request.auth.uid in getMemberIds()
      && isWithinRateLimit('messages') && canReachRecipient()
      && isValidMessage(request.resource.data);
  }
}
