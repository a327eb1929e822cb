import { useState } from 'react';

/** The time against which offers expire on screen. The server checks again on every action. */
export function useMountTime(): number {
  return useState(Date.now)[0];
}
