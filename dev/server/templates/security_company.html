{% from "behaviour_buttons.html" import render_behaviour_buttons %}
<h2>Security company</h2>
<form method="post" action="{{ url_for('security_company.set_behaviour', town_id=town.id) }}">
  {{ render_behaviour_buttons(behaviours, company.behaviour) }}
</form>
{% for report in reports %}
<p><b>{{ report.type }}</b> · House {{ report.data.houseNumber }}<br><small>{{ report.data.occurredAt }}</small></p>
{% else %}
<small>Accepted panics and alarms appear here.</small>
{% endfor %}
