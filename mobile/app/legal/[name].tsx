export { LegalScreen as default } from '../../src/screens/account/LegalScreen';
