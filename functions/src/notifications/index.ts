export { unsubscribeFromEmails } from './unsubscribe';
