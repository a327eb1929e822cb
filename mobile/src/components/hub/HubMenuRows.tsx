export function HubMenuRows() {
  return null;
}
