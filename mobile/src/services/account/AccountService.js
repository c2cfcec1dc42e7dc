import {
  CODE_LENGTH,
  CodeSchema,
  CredentialsSchema,
  EmailSchema,
} from 'lugtone-backend/src/schemas.js';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/AppError.js';
import { toAsciiPunctuation } from '../../utils/text.js';
import { createAccountError } from './accountErrors.js';
import { BackendClient } from './BackendClient.js';

// expo-secure-store allows only letters, digits, ".", "-" and "_" in a key.
const CREDENTIALS_KEY = 'lugtone.credentials';

/** The optional account. Its token is kept only in the phone's secure storage. */
export class AccountService {
  /** `account` is `{ id, email }`, or null when signed out. */
  store = createStore(() => ({ isLoaded: false, account: null }));

  #device;
  #token = null;

  constructor({ device }) {
    this.#device = device;
  }

  /** If the credentials cannot be read it rejects, and the user can sign in again. */
  async load() {
    if (this.#token) return;
    try {
      const text = await this.#device.secureStorage.getItem(CREDENTIALS_KEY);
      this.#setCredentials(text === null ? null : v.parse(CredentialsSchema, JSON.parse(text)));
    } catch (error) {
      this.#setCredentials(null);
      throw createAccountError('secureStorage', 'Reading the credentials failed', error);
    }
  }

  /** Has a code mailed to the typed address, and resolves to that address in normal form. */
  async requestCode(emailText) {
    const email = parseTypedText(EmailSchema, emailText, {
      code: 'malformedEmail',
      userMessage: 'Enter an email address, such as name@example.com.',
    });
    await new BackendClient(this.#device).requestCode(email);
    return email;
  }

  async signIn(email, codeText) {
    const code = parseTypedText(CodeSchema, codeText, {
      code: 'malformedCode',
      userMessage: `Enter the ${CODE_LENGTH} digits from the email.`,
    });
    await this.#saveCredentials(await new BackendClient(this.#device).createSession(email, code));
  }

  async signOut() {
    const client = new BackendClient(this.#device, this.#token);
    await this.#saveCredentials(null);
    // Signing out must work offline. A token that the server never hears of again expires.
    client.deleteSession().catch(() => {});
  }

  async deleteAccount() {
    await this.runAuthorized((client) => client.deleteAccount());
    await this.#saveCredentials(null);
  }

  /** Resolves to the result of `task(client)`. Signs out if the server refuses the token. */
  async runAuthorized(task) {
    try {
      return await task(new BackendClient(this.#device, this.#token));
    } catch (error) {
      if (error.code === 'invalidToken') await this.#saveCredentials(null);
      throw error;
    }
  }

  async #saveCredentials(credentials) {
    const { secureStorage } = this.#device;
    try {
      if (credentials) await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      else await secureStorage.removeItem(CREDENTIALS_KEY);
    } catch (error) {
      throw createAccountError('secureStorage', 'Writing the credentials failed', error);
    }
    this.#setCredentials(credentials);
  }

  #setCredentials(credentials) {
    this.#token = credentials?.token ?? null;
    this.store.setState({ isLoaded: true, account: credentials?.account ?? null });
  }
}

function parseTypedText(schema, text, errorOptions) {
  const { success, output, issues } = v.safeParse(schema, toAsciiPunctuation(text));
  if (!success) throw new AppError(issues[0].message, errorOptions);
  return output;
}
