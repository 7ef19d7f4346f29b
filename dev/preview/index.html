<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <title>Tachline preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Barlow-Regular;
        src: url(/assets/assets/fonts/Barlow-Regular.ttf);
      }
      @font-face {
        font-family: Barlow-SemiBold;
        src: url(/assets/assets/fonts/Barlow-SemiBold.ttf);
      }
      @font-face {
        font-family: BarlowSemiCondensed-SemiBold;
        src: url(/assets/assets/fonts/BarlowSemiCondensed-SemiBold.ttf);
      }
      @font-face {
        font-family: BarlowSemiCondensed-Bold;
        src: url(/assets/assets/fonts/BarlowSemiCondensed-Bold.ttf);
      }
      @font-face {
        font-family: BarlowSemiCondensed-BoldItalic;
        src: url(/assets/assets/fonts/BarlowSemiCondensed-BoldItalic.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #075e68;
        color: #fff;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
