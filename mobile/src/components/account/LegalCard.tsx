export function LegalCard() {
  return null;
}
