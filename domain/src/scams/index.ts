export { detectScamSignals } from './detectScamSignals';
export { SCAM_SIGNALS, type ScamSignal } from './signals';
