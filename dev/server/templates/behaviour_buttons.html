{% macro render_behaviour_buttons(behaviours, current) %}
{% for behaviour in behaviours %}
<button name="behaviour" value="{{ behaviour }}" aria-pressed="{{ (behaviour == current) | tojson }}">{{ behaviour | capitalize }}</button>
{% endfor %}
{% endmacro %}
