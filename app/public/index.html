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
      :focus-visible {
        outline: 2px solid #3f522e;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Tableside needs JavaScript to take your order.</noscript>
    <div id="root"></div>
  </body>
</html>
