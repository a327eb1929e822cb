import { createElement, type ReactElement } from 'react';
import { WebScreenLayout } from './WebScreenLayout';

function screenLayout({ children }: { children: ReactElement }) {
  return createElement(WebScreenLayout, null, children);
}

export const TABS_PROPS = { screenLayout, screenOptions: { headerShown: false } };

// Under any other presentation, a covered screen gets `display: none`. Its lists then measure every
// row as 0 px high, so they render all rows and fetch further pages.
export const STACK_PROPS = {
  screenLayout,
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
} as const;
