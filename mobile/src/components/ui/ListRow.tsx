import { useStyles } from '../../styles/ui/ListRow.styles';
import type { IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps &
  Readonly<{
    label: string;
    description?: string;
    icon?: IconName;
    trailingIcon?: IconName | null;
  }>;

export function ListRow({
  label,
  description,
  icon,
  trailingIcon = 'chevron-forward',
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={styles.row}>
      {icon && <Icon name={icon} color="accentText" />}
      <Column grow>
        <AppText>{label}</AppText>
        {!!description && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </Column>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="textMuted" />}
    </Touchable>
  );
}
