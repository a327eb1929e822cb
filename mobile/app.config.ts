import type { ConfigContext } from 'expo/config';

/** Adds the web build's host to app.json, so that shared https links open the phone app. */
export default function addAppLinks({ config }: ConfigContext): ConfigContext['config'] {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  if (!webUrl) return config;
  if (!webUrl.startsWith('https://')) throw new Error('EXPO_PUBLIC_WEB_URL must be an https: URL.');
  const host = new URL(webUrl).hostname;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host }],
        },
      ],
    },
  };
}
