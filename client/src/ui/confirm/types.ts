export type Question = {
  title: string;
  message?: string;
  /** The button that goes ahead, named for what it does: "Delete", never "OK". */
  action: string;
  danger?: boolean;
};

/** Asks before something that cannot be undone. Where it can be, do it and offer Undo in a toast. */
export type Confirm = (question: Question) => Promise<boolean>;
