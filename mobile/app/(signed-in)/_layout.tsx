export { SignInGuard as default } from '../../src/screens/shell/SignInGuard';
