<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f3f4f6; color: #111827; font-family: Lato, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; background: #ffffff">
      <tr>
        <td style="padding: 20px 32px; background: #0c1f3f; border-bottom: 3px solid #fd7332; color: #f9fafb; font-size: 24px; font-weight: 700">Adret</td>
      </tr>
      {{range .Sections}}
      <tr>
        <td lang="{{.Language}}" style="padding: 28px 32px 12px; border-bottom: 1px solid #e5e7eb">
          <h1 style="margin: 0 0 16px; color: #0c1f3f; font-size: 20px">{{.Heading}}</h1>
          {{range .Paragraphs}}
          <p style="margin: 0 0 16px; font-size: 16px; line-height: 24px">{{.}}</p>
          {{end}} {{with .Code}}
          <p style="margin: 0 0 16px; padding: 16px; background: #f3f4f6; color: #0c1f3f; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{.}}</p>
          {{end}} {{with .Footnote}}
          <p style="margin: 0 0 16px; color: #6b7280; font-size: 14px; line-height: 20px">{{.}}</p>
          {{end}}
        </td>
      </tr>
      {{end}}
    </table>
  </body>
</html>
