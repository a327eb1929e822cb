export function SavedMenuRow() {
  return null;
}
