import { emailSchema } from '@cortile/domain/auth';
import {
  httpsUrlSettingSchema,
  parseSettings,
  requiredSettingSchema,
} from '@cortile/domain/common';
import * as v from 'valibot';
import type { AppDependencies } from './dependencies';
import { createFirebaseClient } from './firebase/client';
import { createHttpMediaStore } from './media/httpMediaStore';
import { createMediaUrlResolver } from './media/mediaUrls';

export function createReleaseDependencies(): AppDependencies {
  const settings = parseSettings(
    {
      EXPO_PUBLIC_FIREBASE_API_KEY: requiredSettingSchema,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSettingSchema,
      EXPO_PUBLIC_MEDIA_URL: httpsUrlSettingSchema,
      EXPO_PUBLIC_OPERATOR_EMAIL: v.pipe(
        requiredSettingSchema,
        v.check((email) => v.is(emailSchema, email), 'must be an e-mail address'),
      ),
      EXPO_PUBLIC_OPERATOR_NAME: requiredSettingSchema,
      EXPO_PUBLIC_WEB_URL: httpsUrlSettingSchema,
    },
    // Expo inlines a variable only where the source names it in full.
    {
      EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      EXPO_PUBLIC_MEDIA_URL: process.env.EXPO_PUBLIC_MEDIA_URL,
      EXPO_PUBLIC_OPERATOR_EMAIL: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
      EXPO_PUBLIC_OPERATOR_NAME: process.env.EXPO_PUBLIC_OPERATOR_NAME,
      EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL,
    },
  );
  return {
    firebase: createFirebaseClient({
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    }),
    mediaStore: createHttpMediaStore('media'),
    operator: {
      name: settings.EXPO_PUBLIC_OPERATOR_NAME,
      email: settings.EXPO_PUBLIC_OPERATOR_EMAIL,
    },
    resolveMediaUrl: createMediaUrlResolver(settings.EXPO_PUBLIC_MEDIA_URL),
    webUrl: settings.EXPO_PUBLIC_WEB_URL,
  };
}
