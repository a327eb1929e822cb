export { UnsubscribeScreen as default } from '../src/screens/notifications/UnsubscribeScreen';
