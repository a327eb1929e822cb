import { View, type ViewProps, type ViewStyle } from 'react-native';

type Props = Readonly<
  ViewProps & {
    gap?: number;
    padding?: number;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    grow?: boolean;
    wrap?: boolean;
  }
>;

export function Column({ gap, padding, align, justify, grow, wrap, style, ...props }: Props) {
  const layout: ViewStyle = {
    gap,
    padding,
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ style, ...props }: Props) {
  return <Column align="center" {...props} style={[{ flexDirection: 'row' }, style]} />;
}
