function isActiveModerator() {
  return isActive() && getCaller().role == 'moderator';
}

// A case outlives its target. New content under the same id would inherit the case's owner, and
// its earlier reporters could not report it.
function hasNoCase(caseId) {
  return !exists(/databases/$(database)/documents/moderationCases/$(caseId));
}

match /reports/{reportId} {
  function getRecord(collection, id) {
    return get(/databases/$(database)/documents/$(collection)/$(id)).data;
  }

  function getChild(report, collection, subcollection) {
    return get(/databases/$(database)/documents/$(collection)/$(report.targetParentId)/$(subcollection)/$(report.targetId)).data;
  }

  function isReadablePost(post) {
    return post.status == 'visible' && !hasBlockWith(post.authorId)
      && (post.kind != 'hub' || isHubMember(post.universityId))
      && (post.kind != 'flash' || post.expiresAt > request.time);
  }

  function canReportRecord(report, collection, statuses) {
    let record = getRecord(collection, report.targetId);
    return record.ownerId == report.targetOwnerId && record.status in statuses
      && !hasBlockWith(record.ownerId);
  }

  function canReportPost(report) {
    let post = getRecord('posts', report.targetId);
    return post.authorId == report.targetOwnerId && isReadablePost(post);
  }

  function canReportComment(report) {
    let comment = getChild(report, 'posts', 'comments');
    return comment.authorId == report.targetOwnerId && comment.status == 'visible'
      && !hasBlockWith(comment.authorId)
      && isReadablePost(getRecord('posts', report.targetParentId));
  }

  // Profiles and messages stay readable across a block, so blocking a user cannot stop their report.
  function canReportUser(report) {
    return report.targetId == report.targetOwnerId
      && exists(/databases/$(database)/documents/profiles/$(report.targetId));
  }

  function canReportMessage(report) {
    return request.auth.uid in getRecord('conversations', report.targetParentId).memberIds
      && getChild(report, 'conversations', 'messages').senderId == report.targetOwnerId;
  }

  function canReportTarget(report) {
    let type = report.targetType;
    return report.targetParentId == null
      ? report.caseId == [type, report.targetId].join('_')
        && ((type == 'listing' && canReportRecord(report, 'housingListings', ['active', 'taken']))
          || (type == 'item'
            && canReportRecord(report, 'marketItems', ['available', 'reserved', 'sold']))
          || (type == 'post' && canReportPost(report))
          || (type == 'user' && canReportUser(report)))
      : report.caseId == [type, report.targetParentId, report.targetId].join('_')
        && ((type == 'comment' && canReportComment(report))
          || (type == 'message' && canReportMessage(report)));
  }

  function isValidReport(report) {
    return hasExactKeys(report, ['caseId', 'reporterId', 'targetType', 'targetId',
        'targetParentId', 'targetOwnerId', 'reason', 'note', 'status', 'createdAt'])
      && isSelf(report.reporterId)
      && reportId == report.reporterId + '_' + report.caseId
      && report.targetId is string
      && report.targetOwnerId is string && !isSelf(report.targetOwnerId)
      && report.reason in ['scam', 'offensive', 'spam', 'wrongInfo', 'other']
      && (report.note == null || isText(report.note, 1, 500))
      && report.status == 'open'
      && report.createdAt == request.time
      && canReportTarget(report);
  }

  // A moderator does not learn who reported their own content.
  function canReview() {
    return isActiveModerator() && resource.data.targetOwnerId != request.auth.uid;
  }

  // Tested on the id, so that the result for a missing report reveals nothing about other users.
  allow get: if isActive() && isSelf(reportId.split('_')[0]);
  allow read: if canReview();
  allow create: if isActive() && isWithinRateLimit('reports') && isValidReport(request.resource.data);
}

match /moderationCases/{caseId} {
  allow read: if isActiveModerator();
}
