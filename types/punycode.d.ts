declare module 'punycode.js' {
  /** Throws a `RangeError` when a label overflows the encoding. */
  export function toASCII(domain: string): string;
}
