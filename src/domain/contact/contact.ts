/** What a business card or a QR code says about a person. An unknown field is empty. */
export interface ContactFields {
  readonly name: string;
  /** The same name in a second script, on a bilingual card. */
  readonly localName: string;
  readonly title: string;
  readonly company: string;
  /** The same company in a second script, on a bilingual card. */
  readonly localCompany: string;
  readonly phones: readonly string[];
  readonly emails: readonly string[];
  readonly website: string;
  readonly wechatId: string;
}

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  name: '',
  localName: '',
  title: '',
  company: '',
  localCompany: '',
  phones: [],
  emails: [],
  website: '',
  wechatId: '',
};

/** One line of recognized text. */
export interface RecognizedLine {
  readonly text: string;
  /** In pixels of the upright image, from its top-left corner. */
  readonly box: {
    readonly x: number;
    readonly y: number;
    readonly width: number;
    readonly height: number;
  };
}
