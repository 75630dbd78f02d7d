<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFCF5" />
    <link rel="icon" href="/icon.svg" />
    <title>Tableside</title>
    <style>
      /* A browser fetches a subset when text needs it, and paints meanwhile. */
      @font-face {
        font-family: Outfit;
        font-weight: 100 900;
        font-display: swap;
        src: url('@fontsource-variable/outfit/files/outfit-latin-ext-wght-normal.woff2');
        unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
      }
      @font-face {
        font-family: Outfit;
        font-weight: 100 900;
        font-display: swap;
        src: url('@fontsource-variable/outfit/files/outfit-latin-wght-normal.woff2');
        unicode-range:
          U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fffcf5;
      }
      #root {
        display: flex;
      }
      /* Turns until the app has drawn something, unless a table's page stands in for it. */
      #root:empty::after {
        content: '';
        margin: auto;
        padding: 14px;
        border: 3px solid #3f522e;
        border-top-color: transparent;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      #first-screen:not([hidden]) ~ #root::after {
        content: none;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
      :focus-visible {
        outline: 2px solid #3f522e;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Tableside needs JavaScript to take your order.</noscript>
    <div id="root"></div>
    <script type="module" src="/index.web.ts"></script>
  </body>
</html>
