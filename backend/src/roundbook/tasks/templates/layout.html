{# Mail clients ignore style sheets and most layout rules, hence tables and inline styles. #}
{% set direction = "rtl" if language == "ar" else "ltr" %}
{% set alignment = "right" if language == "ar" else "left" %}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:0;background:#F6F2FE;">
  <table role="presentation" dir="{{ direction }}" width="100%" cellpadding="0" cellspacing="0" style="background:#F6F2FE;font-family:Rubik,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;">
    <tr>
      <td align="center" style="padding:24px 12px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;text-align:{{ alignment }};overflow-wrap:anywhere;">
          <tr>
            <td style="padding:28px;background:#7C3AED;border-radius:28px 28px 0 0;color:#FFFFFF;">
              <div style="font-size:15px;font-weight:700;">{% block sender %}Roundbook{% endblock %}</div>
              <h1 style="margin:14px 0 0;font-size:28px;line-height:1.25;font-weight:800;">{% block title %}{{ subject }}{% endblock %}</h1>
            </td>
          </tr>
          <tr>
            <td style="padding:28px 28px 12px;background:#FFFFFF;border:1px solid #EADCFB;border-top:0;border-radius:0 0 28px 28px;color:#1F1633;font-size:16px;line-height:1.55;">
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding:18px 28px;color:#675A7E;font-size:13px;line-height:1.5;">
              {% block footer %}{{ "أُرسلت عبر Roundbook" if language == "ar" else "Sent with Roundbook" }}{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
