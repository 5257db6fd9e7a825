<span class="label"><bdi>{{ primary }}</bdi>{% if let Some(secondary) = secondary %} <bdi class="secondary" lang="en">{{ secondary }}</bdi>{% endif %}</span>
