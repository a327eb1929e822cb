import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getPorts } from '../ports';

// The offset is read from the address that served the app, so one build works at any offset.
const servingHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;

export const ports = getPorts(Number(servingHost?.split(':')[1]) - getPorts(0).app);
