<!doctype html>
<meta charset="utf-8">
<form method="{{ method }}" action="{{ redirect_uri }}">
  {% for (name, value) in fields %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
</form>
<script>document.forms[0].submit()</script>
