{% extends "pages/layout.html" %}
{% block title %}{{ locale.select_text("Sign in", "تسجيل الدخول") }}{% endblock %}
{% block language_link %}{% endblock %}
{% block content %}
<h1>{{ locale.select_text("Almost there", "بقيت خطوة") }}</h1>
<p>{{ locale.select_text("Go back to Miftah to finish signing in.", "عُد إلى تطبيق مفتاح لإكمال تسجيل الدخول.") }}</p>
<a id="continue" class="button">{{ locale.select_text("Continue", "متابعة") }}</a>
<script>
  // Chrome keeps a link to the same host in the browser; an intent names the one app that gets it.
  document.getElementById('continue').href = navigator.userAgent.includes('Android')
    ? location.href.replace(/^https?:/, 'intent:') + '#Intent;scheme=https;package={{ self::APP_ID }};end'
    : location.href;
</script>
{% endblock %}
