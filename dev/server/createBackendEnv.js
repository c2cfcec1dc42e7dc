/** The backend's settings for a local run, as environment variables. */
export function createBackendEnv({ storage, mailCatcher, publicUrl }) {
  return {
    DATABASE_URL: storage.databaseUrl,
    FILES_DIR: storage.filesDirectory,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Lugtone <support@lugtone.test>',
    PUBLIC_URL: publicUrl,
  };
}
