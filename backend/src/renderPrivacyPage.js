import { readFile } from 'node:fs/promises';
import path from 'node:path';
import parseAddresses from 'nodemailer/lib/addressparser';

const TEMPLATE_PATH = path.resolve(import.meta.dirname, '../templates/privacy.html');

/** Resolves to the page's HTML, which names the sender in `mailFrom` as the server's operator. */
export async function renderPrivacyPage(mailFrom) {
  const [{ name, address }] = parseAddresses(mailFrom, { flatten: true });
  const values = { operatorName: name || address.split('@').at(-1), operatorAddress: address };
  const template = await readFile(TEMPLATE_PATH, 'utf8');
  return template.replace(/{{(\w+)}}/g, (_placeholder, key) => escapeHtml(values[key]));
}

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
