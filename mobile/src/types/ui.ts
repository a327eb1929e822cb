import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export type Action = { label: string; onPress: () => unknown };

export type MenuAction = Action & { icon: IconName };

export type Option<Value> = { value: Value; label: string; description?: string };
