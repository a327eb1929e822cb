match /posts/{postId} {
  // A moderator needs no verified email to read their own announcements.
  function isInPostAudience(post) {
    return post.kind in ['vibe', 'flash'] || isHubMember(post.universityId)
      || (post.isAnnouncement == true && isSelf(post.authorId) && getCaller().role == 'moderator');
  }

  function hasReadableStatus(content) {
    return content.status == 'visible' || (content.status == 'hidden' && isSelf(content.authorId));
  }

  function canListPost(post, time) {
    return isActive() && hasReadableStatus(post) && isInPostAudience(post)
      && (post.kind != 'flash' || post.expiresAt > time);
  }

  function canGetPost(post) {
    return canListPost(post, request.time) && !hasBlockWith(post.authorId);
  }

  function getPost() {
    return get(/databases/$(database)/documents/posts/$(postId)).data;
  }

  function canRespondToPost() {
    return canGetPost(getPost()) && getPost().status == 'visible';
  }

  function isStudyBoard(boardId, universityId) {
    let board = get(/databases/$(database)/documents/boards/$(boardId)).data;
    return board.universityId == universityId && !board.isAnnouncements;
  }

  // Flashes and announcements are written by functions.
  function hasValidContent(post) {
    return post.kind == 'vibe'
      ? post.universityId == null && post.boardId == null
        && isText(post.text, 0, 500)
        && isPhotoList(post.photos, 1, 4, 'public/' + request.auth.uid)
      : post.kind == 'hub' && isHubMember(post.universityId)
        && isStudyBoard(post.boardId, post.universityId)
        && isText(post.text, 1, 2000)
        && isPhotoList(post.photos, 0, 4, 'hubs/' + request.auth.uid + '/' + post.universityId);
  }

  function isValidNewPost(post) {
    return hasExactKeys(post, ['authorId', 'kind', 'universityId', 'boardId', 'isAnnouncement',
        'text', 'photos', 'likeCount', 'commentCount', 'expiresAt', 'status', 'createdAt'])
      && isSelf(post.authorId)
      && post.isAnnouncement == false
      && isInteger(post.likeCount, 0, 0)
      && isInteger(post.commentCount, 0, 0)
      && post.expiresAt == null
      && post.status == 'visible'
      && post.createdAt == request.time
      && hasValidContent(post);
  }

  function isDeletion() {
    return changesOnly(['status']) && request.resource.data.status == 'deleted';
  }

  // The composer's transaction reads a new post's id before it writes.
  allow get: if resource == null ? isActive() : canGetPost(resource.data);
  // The query's bound on expiresAt comes from the client's clock, hence the tolerance.
  allow list: if canListPost(resource.data, request.time - duration.value(5, 'm'));
  allow create: if isActive() && isWithinRateLimit('posts') && isClientId(postId)
    && hasNoCase('post_' + postId) && isValidNewPost(request.resource.data);
  allow update: if isActive() && isSelf(resource.data.authorId) && (isDeletion()
    || (resource.data.status == 'visible' && changesOnly(['text', 'photos'])
      && hasValidContent(request.resource.data)));

  match /likes/{userId} {
    function isValidLike(like) {
      return hasExactKeys(like, ['postId', 'userId', 'createdAt'])
        && like.postId == postId
        && like.userId == userId
        && like.createdAt == request.time;
    }

    allow read: if canGetPost(getPost());
    // Updating makes a repeated like succeed.
    allow create, update: if isSelf(userId) && canRespondToPost()
      && isValidLike(request.resource.data);
    allow delete: if isActive() && isSelf(userId);
  }

  match /comments/{commentId} {
    function isValidComment(comment) {
      return hasExactKeys(comment, ['postId', 'authorId', 'text', 'status', 'createdAt'])
        && comment.postId == postId
        && isSelf(comment.authorId)
        && isText(comment.text, 1, 500)
        && comment.status == 'visible'
        && comment.createdAt == request.time;
    }

    allow get: if canGetPost(getPost()) && (resource == null
      || (hasReadableStatus(resource.data) && !hasBlockWith(resource.data.authorId)));
    allow list: if canGetPost(getPost()) && hasReadableStatus(resource.data);
    allow create: if canRespondToPost() && isWithinRateLimit('comments') && isClientId(commentId)
      && hasNoCase(['comment', postId, commentId].join('_'))
      && isValidComment(request.resource.data);
    allow update: if isActive() && isSelf(resource.data.authorId) && isDeletion();
  }
}

// One query gives the caller's likes on a page of posts.
match /{parentPath=**}/likes/{likeId} {
  allow list: if isActive() && isSelf(resource.data.userId);
}
