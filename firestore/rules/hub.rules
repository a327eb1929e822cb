function isHubMember(universityId) {
  return getCaller().verified == true && getCaller().universityId == universityId;
}

match /boards/{boardId} {
  allow read: if isActive() && isHubMember(resource.data.universityId);
}
