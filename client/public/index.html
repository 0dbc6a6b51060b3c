<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    >
    <meta name="theme-color" content="#17453A">
    <title>Classroom</title>
    <link rel="icon" href="/generated/favicon.png">
    <link rel="apple-touch-icon" href="/generated/touch-icon.png">
    <link rel="manifest" href="/manifest.webmanifest">
    <link rel="preload" href="/generated/bitter-latin.woff2" as="font" type="font/woff2" crossorigin>
    <style>
      @font-face {
        font-family: Bitter-SemiBold;
        font-display: swap;
        src: url(/generated/bitter-latin-ext.woff2);
        unicode-range: U+100-2FF, U+1E00-1EFF;
      }
      @font-face {
        font-family: Bitter-SemiBold;
        font-display: swap;
        src: url(/generated/bitter-vietnamese.woff2);
        unicode-range: U+102-103, U+110-111, U+128-129, U+168-169, U+1A0-1B0, U+300-329, U+1EA0-1EF9;
      }
      @font-face {
        font-family: Bitter-SemiBold;
        font-display: swap;
        src: url(/generated/bitter-latin.woff2);
        unicode-range: U+0-FF, U+131, U+152-153, U+2BB-2BC, U+2000-206F, U+20AC, U+2212;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #17453a url(/generated/mark.svg) center / 160px no-repeat;
        color: #f7f5ea;
      }
      #root {
        display: flex;
      }
      [data-pressable] {
        cursor: pointer;
        touch-action: manipulation;
      }
      @media (hover: hover) {
        [data-pressable]:hover {
          background-image: linear-gradient(var(--hovered), var(--hovered));
        }
      }
      /* It also fades a little, since a photo hides the tint. */
      [data-pressable]:active {
        background-image: linear-gradient(var(--pressed), var(--pressed));
        opacity: 0.85;
      }
      /* Two tones, so that the ring shows on the board and on paper alike. Fields draw their own. */
      #root :focus-visible:not(input, textarea, h1, [data-holds-focus]),
      [aria-modal] :focus-visible:not(input, textarea) {
        outline: 2px solid #17453a;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffd45e;
      }
      /* A screen's title or a group takes the focus for screen readers, and is no control. */
      h1:focus-visible,
      [data-holds-focus] {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #0e2a23;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Classroom needs JavaScript. Turn it on in your browser's settings, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
