/** Something that the person running the server can mend. Its message is one plain sentence, shown with no stack. */
export class OperatorError extends Error {}
