import { useStyles } from '../../styles/ui/Field.styles';
import type { IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
}>;

/** A field-shaped button that shows a picker's current value. */
export function PickerButton({ label, valueText, placeholder, icon, isInvalid, onPress }: Props) {
  const styles = useStyles();
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <AppText color={valueText ? 'text' : 'placeholder'} grow>
        {text}
      </AppText>
      <Icon name={icon} size={20} color="textMuted" />
    </Touchable>
  );
}
