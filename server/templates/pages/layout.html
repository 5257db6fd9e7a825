<!doctype html>
<html lang="{{ locale.get_language_tag() }}" dir="{{ locale.get_text_direction() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{{ locale.select_text("Miftah", "مفتاح") }} · {% block title %}{% endblock %}</title>
<style>
@font-face { font-family: Document; src: url('/fonts/Document-Regular.woff2'); font-display: swap; }
@font-face { font-family: Document; src: url('/fonts/Document-SemiBold.woff2'); font-weight: 600 700; font-display: swap; }
:root { color-scheme: light dark; --background: #F5F6F8; --surface: #FFF; --border: #E4E7EC; --text: #101828; --secondary: #5B6474; --accent: #C8170E; --error: #B42318; --error-tint: #FEECEB; --brand: linear-gradient(135deg, #B3120B, #DA1C12 70%, #E0301E); }
@media (prefers-color-scheme: dark) { :root { --background: #0E1116; --surface: #1A1F27; --border: #2B323D; --text: #F2F4F7; --secondary: #A3ACBA; --accent: #FF8A80; --error: #FDA29B; --error-tint: #451A17; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.6 Document, system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: var(--brand); color: #FFF; border-radius: 0 0 24px 24px; }
nav, main { max-width: 640px; margin: 0 auto; padding: 16px; }
nav { display: flex; align-items: center; justify-content: space-between; font-size: 24px; font-weight: 700; }
nav a { padding: 10px 16px; border-radius: 22px; background: #0003; color: #FFF; font-size: 15px; text-decoration: none; }
h1 { margin: 8px 0; font-size: 24px; }
h2 { margin: 0 0 8px; padding-inline-start: 10px; border-inline-start: 4px solid var(--accent); font-size: 17px; line-height: 1.3; }
section, form { margin: 12px 0; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
p, ul { margin: 8px 0; }
ul { padding-inline-start: 20px; }
a { color: var(--accent); }
main > p { color: var(--secondary); }
label { display: block; font-weight: 600; }
label:has([type=checkbox]) { display: flex; align-items: center; gap: 12px; min-height: 44px; margin-top: 12px; font-weight: 400; }
input { width: 100%; height: 52px; margin-top: 6px; padding: 0 16px; border: 1px solid var(--secondary); border-radius: 16px; background: none; color: inherit; font: inherit; }
input[type=checkbox] { flex: none; width: 24px; height: 24px; margin: 0; accent-color: var(--accent); }
.button { display: block; width: 100%; margin-top: 16px; padding: 13px; border: 0; border-radius: 15px; background: var(--brand); color: #FFF; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
[role=alert] { padding: 12px; border-radius: 12px; background: var(--error-tint); color: var(--error); }
</style>
</head>
<body>
<header>
  <nav>{{ locale.select_text("Miftah", "مفتاح") }}
    {% block language_link %}<a href="?lang={{ locale.select_text("ar", "en") }}" lang="{{ locale.select_text("ar", "en") }}">{{ locale.select_text("العربية", "English") }}</a>{% endblock %}
  </nav>
</header>
<main>{% block content %}{% endblock %}</main>
</body>
</html>
