export { MessageButton } from './MessageButton';
export { ThreadList } from './ThreadList';
export { ThreadView } from './ThreadView';
