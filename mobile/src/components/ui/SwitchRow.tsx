import { View } from 'react-native';
import { useStyles as useFieldStyles } from '../../styles/ui/Field.styles';
import { useStyles } from '../../styles/ui/SwitchRow.styles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = Readonly<{
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}>;

/** The whole row is the switch, which makes it a full-size touch target. */
export function SwitchRow({ label, value, onChange, disabled }: Props) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[fieldStyles.box, styles.row]}
    >
      <AppText grow>{label}</AppText>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}
