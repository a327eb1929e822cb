import { ExpoRoot } from 'expo-router';

const routes = require.context('../app');

export function App() {
  return <ExpoRoot context={routes} />;
}
