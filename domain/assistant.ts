/** In characters. The phone's text box and the server hold the same limit. */
export const MAX_QUESTION_LENGTH = 500;

export interface AssistantReply {
    answer: string;
    /** That of the question, which may not be the phone's. It chooses the voice that reads the answer. */
    language: 'pt' | 'en';
}
