<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy in Lugtone</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 640px;
        margin: 0 auto;
        padding: 24px 16px 48px;
        background: #020617;
        color: #f8fafc;
        font:
          16px/1.5 system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      a {
        color: #b388ff;
      }
      h2 {
        margin: 32px 0 0;
        color: #ffd700;
        font-size: 13px;
        letter-spacing: 1.2px;
        text-transform: uppercase;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy in Lugtone</h1>
      <p>Lugtone works without an account. It has no advertising and no third-party tracking.</p>

      <h2>Your account</h2>
      <p>
        If you sign in, we keep your email address. We use it only to send you sign-in codes and to
        find your backup.
      </p>

      <h2>Your backup</h2>
      <p>
        When you tap Back up now, we store your setlists, songs, training sessions, charts and
        backing tracks. No other account can read them. They are not end-to-end encrypted. Your kits
        stay on your module.
      </p>

      <h2>Diagnostics</h2>
      <p>
        Share diagnostics is off until you switch it on. While it is on, the app reports
        connections, backups, restores, errors and crashes, with the time, the app and firmware
        versions, and whether it runs on iOS or Android. Reports never hold titles, notes or file
        names, and are not linked to your account. We delete them after 90 days.
      </p>

      <h2>Firmware checks</h2>
      <p>
        Each time your module connects, the app asks for the latest firmware. It sends only the
        module’s model. As with any request, the server sees your network address, and holds it
        briefly to limit abuse.
      </p>

      <h2>Deleting your data</h2>
      <p>
        Delete account, in Settings, erases your email address and your whole backup from the server
        at once. What is on your phone stays there.
      </p>

      <h2>Who we are</h2>
      <p>
        {{operatorName}} runs this service. For any question about your data, write to
        <a href="mailto:{{operatorAddress}}">{{operatorAddress}}</a>.
      </p>
    </main>
  </body>
</html>
