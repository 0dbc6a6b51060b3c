export interface Receipt {
  /** The store's signed statement, for the server to verify. */
  signed: string;
  /** Until this is called, the store delivers the receipt again at each launch. */
  finish(): Promise<void>;
}

export interface Store {
  /** Each product's price in the buyer's currency, by id. One that the store does not know is left out. */
  prices(productIds: string[]): Promise<Record<string, string>>;
  /** `waiting` is for a purchase that a bank or a family organizer has yet to approve. */
  buy(productId: string, accountId: string): Promise<Receipt | 'cancelled' | 'waiting' | 'owned'>;
  restore(): Promise<Receipt[]>;
  /** Every receipt: also renewals, late approvals, and those that an earlier launch left unfinished. */
  listen(onReceipt: (receipt: Receipt) => void): () => void;
  manage(): Promise<void>;
}
