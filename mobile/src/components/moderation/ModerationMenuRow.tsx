export function ModerationMenuRow() {
  return null;
}
