export const TABS_PROPS = { screenOptions: { headerShown: false } };
export const STACK_PROPS = { screenOptions: { headerShown: false } };
