{#- Styles are inline and nothing is fetched, because mail clients drop stylesheets and block images. -#}
<!doctype html>
<html>
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ subject }}</title>
</head>
<body style="margin: 0; padding: 24px 16px; background: #faf7f1">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; font: 16px/1.5 -apple-system, Roboto, Helvetica, Arial, sans-serif; text-align: center">
    <tr>
      <td style="padding: 20px; border-radius: 16px 16px 0 0; background: #14714a; color: #ffffff; font-size: 24px; font-weight: 600">Totealong</td>
    </tr>
    <tr>
      <td style="padding: 24px; border: 1px solid #e9e4da; border-top: 0; border-radius: 0 0 16px 16px; background: #ffffff; color: #1d2621">
        <p style="margin: 0 0 20px; padding: 16px 0; border-radius: 12px; background: #fff0d4; color: #2a1c00; font-size: 34px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
        <p style="margin: 0">{{ instructions }}</p>
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 24px; color: #5c665f; font-size: 14px">{{ footnote }}</td>
    </tr>
  </table>
</body>
</html>
