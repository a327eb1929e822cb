import type { KeyboardEvent } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

type Props = Readonly<
  ViewProps & {
    role: 'group' | 'radiogroup' | 'tablist';
    /** Selects the option that an arrow key reaches. Not for options that navigate or close a sheet. */
    selectsOnFocus?: boolean;
  }
>;

const OFFSETS_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -1,
};
const OPTION_SELECTOR = ':is([aria-checked], [aria-selected]):not([aria-disabled=true])';

/** On the web, the arrow keys move the focus between its options, and wrap at either end. */
export function OptionGroup({ selectsOnFocus, ...props }: Props) {
  function handleKeyDown(event: KeyboardEvent<HTMLElement>) {
    const offset = OFFSETS_BY_KEY[event.key];
    // With Alt or Meta, an arrow key is the browser's Back or Forward.
    if (!offset || event.altKey || event.metaKey) return;
    event.preventDefault();
    const options = [...event.currentTarget.querySelectorAll<HTMLElement>(OPTION_SELECTOR)];
    const index = options.indexOf(event.target as HTMLElement);
    const option = options.at((index + offset) % options.length);
    option?.focus();
    if (selectsOnFocus) option?.click();
  }

  return <View {...props} {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })} />;
}
