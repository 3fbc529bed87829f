<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Riffle</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #141414;
        color-scheme: dark;
        overflow: hidden;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bars nor a focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      body:has(#phone-frame) {
        background: #050505;
        display: grid;
        place-items: center;
      }
      #phone-frame {
        background: #141414;
        border: 1px solid #35332f;
        border-radius: 44px;
        box-sizing: border-box;
        height: min(844px, 100vh - 32px);
        padding: 20px 0;
        width: 392px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
