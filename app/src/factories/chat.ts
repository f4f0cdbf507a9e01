import type {AssistantReply} from '../../../domain/assistant';
import type {ChatMessage} from '../../../domain/entities';
import {isText, listOf, oneOf, shape} from './shapes';

export type Message = ChatMessage & Pick<AssistantReply, 'language'>;

const isLanguage = oneOf('pt', 'en');

export const isAssistantReply = shape<AssistantReply>({answer: isText, language: isLanguage});

export const isChat = listOf(
    shape<Message>({id: isText, role: oneOf('user', 'assistant'), text: isText, at: isText, language: isLanguage}),
);
