import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStyles } from '../../styles/profile/ProfileLink.styles';
import { Touchable } from '../ui/Touchable';

type Props = Readonly<{ userId: string; style?: StyleProp<ViewStyle>; children: ReactNode }>;

/** A row that opens the user's public profile. A deleted user has none. */
export function ProfileLink({ userId, style, children }: Props) {
  const rowStyle = [useStyles().row, style];
  if (useProfile(userId) === null) return <View style={rowStyle}>{children}</View>;
  return (
    <Touchable role="link" onPress={() => router.navigate(`/users/${userId}`)} style={rowStyle}>
      {children}
    </Touchable>
  );
}
