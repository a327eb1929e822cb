export function AccountDataCard() {
  return null;
}
