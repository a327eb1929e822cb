export { requestSignInCode, verifySignInCode } from './signIn';
