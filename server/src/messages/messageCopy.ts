export interface Fact {
  label: string;
  value: string;
  note?: string;
}

/** The words of one message, as plain text. The text, HTML and SMS layouts all start from this. */
export interface MessageCopy {
  tone: 'alarm' | 'caution' | 'neutral';
  /** A few words above the headline that name the kind of message. */
  label: string;
  subject: string;
  headline: string;
  paragraphs: string[];
  /** Text of the button that opens the watcher page; a test message has none. */
  linkLabel?: string;
  facts: Fact[];
  advice?: { title: string; steps: string[] };
  /** One or two sentences for the SMS copy. */
  summary: string;
}

export interface MessageLinks {
  watchUrl?: string;
  unsubscribeUrl: string;
}
