import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

export type Action = { label: string; onPress: () => unknown };

export type MenuAction = Action & { icon: IconName };

export type Option<Value> = { value: Value; label: string; description?: string };

/** One user's listings, items or posts, as a profile shows them. */
export type OwnerListProps = Readonly<{ ownerId: string; header: ReactElement }>;
