export { ConversationSection } from './ConversationSection';
export { InterpreterHistoryScreen } from './InterpreterHistoryScreen';
export { InterpreterScreen } from './InterpreterScreen';
export { InterpreterTextSheet } from './InterpreterTextSheet';
