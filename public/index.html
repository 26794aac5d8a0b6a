<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FAF6EA" />
    <meta name="description" content="The Quran, prayer times and daily devotions, offline." />
    <title>Quran Reader</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      html {
        background: #faf6ea;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0c100f;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #2b8a70;
        outline-offset: -2px;
      }
      /* A text field shows the ring around its whole box. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      div:has(> input:focus-visible, > textarea:focus-visible) {
        outline: 2px solid #2b8a70;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
