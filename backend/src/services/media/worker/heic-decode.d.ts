// The published types lack the size and `dispose`, which let an image be refused before it is decoded.
declare module 'heic-decode' {
  interface Size {
    width: number
    height: number
  }
  interface HeicImage extends Size {
    decode(): Promise<Size & { data: Uint8ClampedArray }>
  }
  const decode: { all(file: { buffer: Uint8Array }): Promise<HeicImage[] & { dispose(): void }> }
  export default decode
}
