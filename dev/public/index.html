<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tillfinch preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Outranks React Native Web's default font, but not an icon's inline font family. */
      body,
      body [dir="auto"],
      svg text {
        font-family: Inter, system-ui, sans-serif;
      }
      /* A phone draws no scroll bar track, and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input[dir],
      textarea[dir] {
        outline: none;
      }
      /* React Native Web ignores `thumbColor` while a switch is on. */
      div:has(> input[role="switch"]) > div:nth-child(2) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
