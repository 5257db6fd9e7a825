{%- import "documents/macros.html" as layout_parts -%}
{%- let locale = layout.language.get_primary_locale() -%}
<!doctype html>
<html lang="{{ locale.get_language_tag() }}" dir="{{ locale.get_text_direction() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
<title>{{ layout.seller.name }}</title>
<style>
{{ layout.get_font_rules()|safe }}
{% include "documents/layout.css" %}
{% block style %}{% endblock %}
</style>
</head>
<body>
<header>
  {% if let Some(logo) = layout.logo_data_url %}<img class="logo" src="{{ logo }}" alt="">{% endif %}
  <div class="seller">
    <p class="seller-name"><bdi>{{ layout.seller.name }}</bdi></p>
    {{ layout_parts::party_details(layout.seller) }}
  </div>
  <div class="heading">
    <h1>{% block title %}{% endblock %}</h1>
    <p class="document-number"><bdi dir="ltr">{% block number %}{% endblock %}</bdi></p>
  </div>
</header>
{% block content %}{% endblock %}
</body>
</html>
