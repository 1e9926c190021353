<!doctype html>
<!-- A translator would turn the Hebrew and its readings, which stand in English sentences too, into other words. -->
<html lang="en" dir="ltr" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="google" content="notranslate" />
    <meta name="theme-color" content="#f4ebd7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191310" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <script>
      // The router would take this file's name for a page that doesn't exist.
      if (location.pathname.endsWith('/index.html')) history.replaceState(null, '', './');
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The ground shows before any script runs, so the dark theme has no white flash. */
      html {
        color-scheme: light dark;
        background: light-dark(#f4ebd7, #191310);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The first use of storage waits for all of it to be read. That can happen while the app's script loads.
      try {
        localStorage.length;
      } catch {}
    </script>
  </body>
</html>
