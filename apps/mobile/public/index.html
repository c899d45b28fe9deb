<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F1F3F0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1210" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll by themselves, and a pull must not reload the page under a signature. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f1f3f0, #0d1210);
      }
      #root {
        display: flex;
      }
      /* A covered screen is not drawn, and keeps its layout for the way back. */
      [inert] {
        content-visibility: hidden;
      }
      /* Keeps the map's credit clear of its round corners. */
      #root .maplibregl-ctrl-attrib {
        padding: 2px 12px;
      }
      /* The splash, until the app draws. */
      #root:empty {
        background: url('/app/icon-192.png') center / 96px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
