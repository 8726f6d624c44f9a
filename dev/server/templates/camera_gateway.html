{% from "behaviour_buttons.html" import render_behaviour_buttons %}
<h2>Cameras</h2>
{% for stream_name, stream in streams.items() %}
<small>{{ stream_name }}</small>
<form method="post" action="{{ url_for('camera_gateway.set_behaviour', town_id=town.id, stream_name=stream_name) }}">
  {{ render_behaviour_buttons(behaviours, stream.behaviour) }}
</form>
{% endfor %}
