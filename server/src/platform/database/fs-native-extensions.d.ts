// Version 1.6, which ships types, crashes Node 20 on import.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
