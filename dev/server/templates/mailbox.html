<!doctype html>
<meta charset="utf-8">
<title>Miftah dev mailbox</title>
<style>
  body { max-width: 560px; margin: 24px auto; font: 15px/1.5 system-ui, sans-serif; color: #101828; }
  summary { padding: 12px 0; border-top: 1px solid #E4E7EC; cursor: pointer; }
  iframe { width: 100%; height: 460px; border: 0; }
</style>
<h1>Mailbox</h1>
{% for email in emails %}
<details {% if loop.first %}open{% endif %}>
  <summary><b>{{ email.subject }}</b> to {{ email.to }}</summary>
  <iframe title="{{ email.subject }}" srcdoc="<base target=_blank>{{ email.html }}"></iframe>
</details>
{% else %}
<p>No email has been sent since the dev server started.</p>
{% endfor %}
