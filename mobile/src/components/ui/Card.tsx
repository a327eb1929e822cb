import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../styles/ui/Card.styles';
import { Touchable } from './Touchable';

type Props = Readonly<{ children: ReactNode; style?: StyleProp<ViewStyle>; onPress?: () => void }>;

/** With `onPress` the card is a link, named by its text, and must not contain other controls. */
export function Card({ children, style, onPress }: Props) {
  const cardStyle = [useStyles().card, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable role="link" onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}
