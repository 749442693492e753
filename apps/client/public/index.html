<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#5a0f2b" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="preload" href="/public-sans-latin-wght-normal.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: "Public Sans";
        font-weight: 100 900;
        font-display: swap;
        src: url("/public-sans-latin-ext-wght-normal.woff2");
        unicode-range: U+100-2FF, U+1E00-1E9F, U+20A0-20C0;
      }
      @font-face {
        font-family: "Public Sans";
        font-weight: 100 900;
        font-display: swap;
        src: url("/public-sans-vietnamese-wght-normal.woff2");
        unicode-range: U+102-103, U+110-111, U+1A0-1A1, U+1AF-1B0, U+1EA0-1EF9;
      }
      @font-face {
        font-family: "Public Sans";
        font-weight: 100 900;
        font-display: swap;
        src: url("/public-sans-latin-wght-normal.woff2");
        unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #ffffff;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The chart library claims every touch, which would stop the page from scrolling under a chart. */
      [role="img"] * {
        /* biome-ignore lint/complexity/noImportantStyles: the library sets its own inline */
        touch-action: pan-y pinch-zoom !important;
      }
      /* WebKit's own thumb is white, on a white page. A browser drops any rule that names another's thumb. */
      ::-webkit-slider-thumb {
        appearance: none;
        box-sizing: border-box;
        width: 22px;
        height: 22px;
        border: 11px solid;
        border-radius: 50%;
        color: inherit;
      }
      ::-moz-range-thumb {
        appearance: none;
        box-sizing: border-box;
        width: 22px;
        height: 22px;
        border: 11px solid;
        border-radius: 50%;
        color: inherit;
      }
      :focus-visible {
        outline: 3px solid #1683c8;
        outline-offset: 2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #150d10;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Turn it on, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
