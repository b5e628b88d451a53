import type { ConversationState } from '../../domain/interpreter/conversationState';
import type { Side } from '../../domain/interpreter/interpreterTurn';
import type { Conversation } from '../../services/interpreter/conversation';

export interface ConversationProps {
  conversation: Conversation;
  state: ConversationState;
}

export interface SideProps extends ConversationProps {
  side: Side;
}
