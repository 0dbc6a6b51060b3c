/** Asks for one file from the device. Nothing, if the person backs out. */
export type PickDocument = () => Promise<{ name: string; file: Blob } | undefined>;
