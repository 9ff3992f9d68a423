<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Regrove</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #141414;
        color-scheme: dark;
      }
      #root {
        display: flex;
        user-select: none;
      }
      /* As on a device: Korean wraps between words, and scroll bars take little room. */
      :lang(ko) {
        word-break: keep-all;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
