<h2>Alarm hubs over DC-09</h2>
<small>Sends encrypted frames to the listener. A house appears here once a manager connects it.</small>
<form method="post" action="{{ url_for('sia_hub.send_frame', town_id=town.id) }}">
  <select name="houseNumber" aria-label="House">
    {% for house in houses %}
    <option value="{{ house.number }}">House {{ house.address }}</option>
    {% endfor %}
  </select>
  <input name="zone" type="number" min="0" max="999" value="3" aria-label="Zone">
  {% for code, label in code_labels.items() %}
  <button name="code" value="{{ code }}">{{ label }}</button>
  {% endfor %}
</form>
