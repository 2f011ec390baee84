/** Keys must match `/^[\w.-]+$/`. They cannot be enumerated. */
export type SecretStore = {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
};

export type CryptoService = {
  /** Returns a cryptographically random string. */
  createSalt(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
};
