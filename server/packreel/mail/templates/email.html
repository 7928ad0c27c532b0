{#- Mail clients drop style sheets and most layout, hence the tables and inline styles. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #e9ece7">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
           style="max-width: 520px; table-layout: fixed; color: #1c211e; overflow-wrap: break-word;
                  font: 17px/1.6 system-ui, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td style="padding-bottom: 16px">
          <span style="padding: 6px 12px; border-radius: 6px; background: #ffd23f; color: #1d1a0e;
                       font-weight: 800">Packreel</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 1px solid #d6dcd5; border-radius: 12px; background: #fff">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 1.4">{{ content.heading }}</h1>
          {%- for paragraph in [greeting] + content.paragraphs %}
          <p style="margin: 0 0 12px; white-space: pre-line">{{ paragraph }}</p>
          {%- endfor %}
          <p style="margin: 24px 0">
            <a href="{{ content.action_url }}"
               style="display: inline-block; padding: 12px 24px; border-radius: 8px;
                      background: #1c211e; color: #fff; font-weight: 600; text-decoration: none"
            >{{ content.action_label }}</a>
          </p>
          <p style="margin: 0; color: #59625c; font-size: 14px">
            {{ link_hint }}<br>
            <a href="{{ content.action_url }}" style="color: #59625c; word-break: break-all"
            >{{ content.action_url }}</a>
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding-top: 16px; color: #59625c; font-size: 14px">{{ content.footnote }}</td>
      </tr>
    </table>
  </body>
</html>
