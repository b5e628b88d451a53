import { BehaviorSubject } from 'rxjs';

import type { ConversationOptions } from '../../domain/interpreter/conversationState';
import {
  type Conversation,
  type ConversationDependencies,
  createConversation,
} from './conversation';

/** Holds the conversation that the Interpreter screen shares with the screens above it. */
export interface Interpreter {
  readonly conversation: BehaviorSubject<Conversation | null>;
  /** A new conversation displays no turn, so that a counterpart never sees another's words. */
  openConversation(options: ConversationOptions): Conversation;
  closeConversation(): Promise<void>;
}

export function createInterpreter(dependencies: ConversationDependencies): Interpreter {
  const conversation = new BehaviorSubject<Conversation | null>(null);

  async function replaceConversation(nextConversation: Conversation | null) {
    const previousConversation = conversation.value;
    conversation.next(nextConversation);
    await previousConversation?.endConversation();
  }

  return {
    conversation,
    openConversation(options) {
      const nextConversation = createConversation(dependencies, options);
      void replaceConversation(nextConversation);
      return nextConversation;
    },
    closeConversation: () => replaceConversation(null),
  };
}
