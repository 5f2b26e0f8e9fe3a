export { InboxView } from './InboxView';
export { NotificationToggles } from './NotificationToggles';
