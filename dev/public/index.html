<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root input {
        outline: none;
      }
      #root * {
        scrollbar-width: none;
      }

      /* A browser can scroll a view with `overflow: hidden`, and a phone cannot. */
      #root .overflow-hidden {
        overflow: clip;
      }

      /* On a phone, a covered screen keeps its layout. With `display: none`, its list's rows would
         measure 0, and the list would load one page after another. */
      #root [inert][style*='display: none'],
      #root [class*='tabContent'][data-state='inactive'] {
        display: flex !important;
        position: absolute;
        inset: 0;
        visibility: hidden;
      }
      #root [class*='tabContent'][data-state='inactive'] {
        bottom: calc(60px + var(--bottom-inset));
      }

      /* In a browser, NativeTabs is a text bar at the top. These rules imitate the phone's bar. */
      #root [class*='tabContent'] {
        min-height: 0;
      }
      #root [class*='navigationMenuRoot'] {
        position: static;
        order: 1;
        flex: 0 0 calc(60px + var(--bottom-inset));
        padding-bottom: calc(5px + var(--bottom-inset));
        max-width: none;
        border-radius: 0;
        transform: none;
      }
      #root [class*='navigationMenuTrigger'] {
        flex: 1;
        padding: 0;
        border-radius: 25px;
      }
      #root [class*='tabText'] {
        font-size: 12px;
      }
      #root [class*='tabText']::before {
        content: var(--icon) / '';
        display: block;
        font: 22px/24px ionicons;
      }
      #root [role='tab']:nth-child(1) {
        --icon: '\f605';
      }
      #root [role='tab']:nth-child(2) {
        --icon: '\f2ff';
      }
      #root [role='tab']:nth-child(3) {
        --icon: '\f110';
      }
      #root [role='tab']:nth-child(4) {
        --icon: '\f377';
      }
      #root [role='tab']:nth-child(5) {
        --icon: '\f56c';
      }

      /* Gives react-native-web's Switch the shape and thumb color that it has on a phone. */
      div:has(> input[role='switch']) {
        zoom: 1.3;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        scale: 0.8;
        box-shadow: none;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        background-color: var(--onPrimary) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
