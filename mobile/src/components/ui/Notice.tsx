import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Notice.styles';
import type { Action, IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { STATUS_COLORS } from './Tag';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  title: string;
  message?: string;
  variant?: 'neutral' | 'success' | 'warning';
  actions?: readonly Action[];
}>;

export function Notice({ icon, title, message, variant = 'warning', actions }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = STATUS_COLORS[variant];
  return (
    <View role="note" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column grow>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="detail" color={foreground}>
            {message}
          </AppText>
        )}
        <Row gap={12} wrap>
          {actions?.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <AppText variant="label" color={foreground} style={styles.actionLabel}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Column>
    </View>
  );
}
