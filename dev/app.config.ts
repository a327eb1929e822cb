import type { ExpoConfig } from 'expo/config';
import { expo } from '../mobile/app.json';

// Asset paths in app.json are relative to mobile/.
export default JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/')) as ExpoConfig;
