import 'jszip';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented as `ZipObject#internalStream`, but absent from JSZip's own declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array<ArrayBuffer>>;
  }
}
