export interface ChosenFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Hands a JSON file to the user: the share sheet on a phone, a download in a browser. */
  give(name: string, text: string): Promise<void>;
  /** Null when the user chooses none. */
  choose(): Promise<ChosenFile | null>;
  /** Removes the app's own copies of the files that were given or chosen. */
  removeCopies(): void;
}
