import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';

const STYLE = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** An unfocused screen keeps its layout and scroll position, but is not painted or focusable. */
export function WebScreenLayout({ children }: Readonly<PropsWithChildren>) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...STYLE, contentVisibility }}>{children}</div>;
}
