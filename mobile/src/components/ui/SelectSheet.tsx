import type { Option } from '../../types/ui';
import { MIN_SEARCHABLE_OPTIONS, OptionList } from './OptionList';
import { Sheet } from './Sheet';

export type SelectProps<Value> = Readonly<{
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}>;

type Props<Value> = SelectProps<Value> & Readonly<{ title: string; onClose: () => void }>;

export function SelectSheet<Value>({ title, options, value, onChange, onClose }: Props<Value>) {
  function handleSelect(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={options.length >= MIN_SEARCHABLE_OPTIONS}>
      <OptionList role="radio" options={options} selectedValues={[value]} onSelect={handleSelect} />
    </Sheet>
  );
}
