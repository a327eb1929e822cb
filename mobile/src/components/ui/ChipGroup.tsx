import { ScrollView } from 'react-native';
import { useStyles } from '../../styles/ui/ChipGroup.styles';
import type { Option } from '../../types/ui';
import { Chip } from './Chip';
import { OptionGroup } from './OptionGroup';

type Props<Value> = Readonly<{
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One scrolling line instead of wrapped lines. */
  isScrollable?: boolean;
}>;

export function ChipGroup<Value>({ label, options, value, onChange, isScrollable }: Props<Value>) {
  const styles = useStyles();
  const group = (
    <OptionGroup
      role="radiogroup"
      aria-label={label}
      selectsOnFocus
      style={[styles.group, !isScrollable && styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </OptionGroup>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}
