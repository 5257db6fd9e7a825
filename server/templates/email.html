<!doctype html>
<html lang="{{ locale.get_language_tag() }}" dir="{{ locale.get_text_direction() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F5F6F8;color:#101828;font:15px/1.6 'IBM Plex Sans Arabic',Tahoma,Arial,sans-serif">
<div dir="{{ locale.get_text_direction() }}" style="max-width:480px;margin:0 auto;background:#FFFFFF;border:1px solid #E4E7EC;border-radius:16px;overflow:hidden">
  <div style="padding:20px 24px;background:#C8170E;color:#FFFFFF;font-size:20px;font-weight:700">{{ sender_name }}</div>
  <div style="padding:24px">
    <h1 style="margin:0 0 12px;font-size:20px;line-height:1.4">{{ subject }}</h1>
    {% for paragraph in paragraphs %}<p style="margin:0 0 12px">{{ paragraph }}</p>{% endfor %}
    {% match action %}
    {% when EmailAction::Code(code) %}
    <p dir="ltr" style="margin:20px 0;padding:16px;background:#FFF1F0;border-radius:16px;color:#C8170E;font-size:32px;font-weight:700;letter-spacing:4px;text-align:center">{{ code }}</p>
    {% when EmailAction::Link { label, url } %}
    <a href="{{ url }}" style="display:block;margin:20px 0;padding:14px;background:#C8170E;border-radius:15px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a>
    {% endmatch %}
    <p style="margin:0;color:#5B6474;font-size:13px">{{ footnote }}</p>
  </div>
</div>
</body>
</html>
