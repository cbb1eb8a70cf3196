<!doctype html>
<html lang="{{.Language}}" dir="{{.Text.Direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ttobak</title>
  </head>
  <body>
    <!-- Mail clients drop the attributes of <html>, so lang and dir are repeated. -->
    <div
      lang="{{.Language}}"
      dir="{{.Text.Direction}}"
      style="max-width: 440px; margin: 0 auto; padding: 24px; font: 16px/1.7 sans-serif"
    >
      <p style="font-size: 20px; font-weight: bold">Ttobak</p>
      <p>{{.Text.Instruction}}</p>
      <p
        dir="ltr"
        style="
          padding: 12px;
          border: 2px solid;
          font: bold 32px/1.5 monospace;
          letter-spacing: 6px;
          text-align: center;
        "
      >
        {{.Code}}
      </p>
      <p>{{.Text.Expiry}}</p>
      <p style="font-size: 14px">{{.Text.Disclaimer}}</p>
    </div>
  </body>
</html>
