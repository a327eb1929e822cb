import type { scams as english } from '../en/scams';

export const scams: typeof english = {};
