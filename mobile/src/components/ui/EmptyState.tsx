import { View } from 'react-native';
import { useStyles } from '../../styles/ui/EmptyState.styles';
import type { Action, IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

export type EmptyStateProps = Readonly<{
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}>;

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={36} color="accentText" />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
