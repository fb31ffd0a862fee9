export interface Licence {
  /** The font or the npm package. */
  name: string;
  spdxId: string;
  text: string;
}
