{% from "behaviour_buttons.html" import render_behaviour_buttons %}
<h2>Alarm hubs</h2>
<small>Slow confirms after 6 s. Late reports the change after the server's timeout.</small>
<form method="post" action="{{ url_for('hub_gateway.set_behaviour', town_id=town.id) }}">
  {{ render_behaviour_buttons(behaviours, gateway.behaviour) }}
</form>
<form method="post" action="{{ url_for('hub_gateway.trigger_report', town_id=town.id) }}">
  <select name="houseNumber" aria-label="House">
    {% for number in house_numbers %}
    <option value="{{ number }}" {{ "selected" if number == "12" }}>House {{ number }}</option>
    {% endfor %}
    <option value="all">All houses</option>
  </select>
  <button name="type" value="alarm">Raise alarm</button>
  <button name="type" value="tamper">Tamper</button>
  <button name="type" value="offline">Go offline</button>
  <button name="type" value="mode_changed">Reconnect</button>
</form>
<small>Offline hubs: {{ gateway.offline_hub_ids | length }}</small>
