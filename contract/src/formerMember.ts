/** The name of every deleted account. The client shows it in the reader's language. */
export const FORMER_MEMBER = 'Former member';
