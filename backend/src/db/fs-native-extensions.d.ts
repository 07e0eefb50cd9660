// Pinned to 1.4, which has no types: the binary of 1.6 crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean
}
