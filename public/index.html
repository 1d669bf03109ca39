<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f0f7ff, #1a1a2e);
      }
      #root {
        display: flex;
      }
      button {
        text-align: start;
      }
      h1 {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Mental Math Training needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
