<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app has drawn. */
      #root:empty {
        background: #1976d2 url('/app/mark.svg') center / 240px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Dormer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
