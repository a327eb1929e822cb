export function BlockedUsersRow() {
  return null;
}
