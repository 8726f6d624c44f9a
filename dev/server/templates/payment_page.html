<h2>Payment page</h2>
<small>Pay in the app opens it. From here it reports late, or again, on a recent payment.</small>
{% for payment, house_number in rows %}
<p><b>House {{ house_number }} · {{ format_money(payment.amount) }}</b> · {{ payment.status }}</p>
<form method="post" action="{{ url_for('payment_page.send_callback', town_id=payment.town_id, payment_id=payment.id) }}">
  <select name="outcome" aria-label="Outcome">
    {% for value, label in labels.items() %}<option value="{{ value }}">{{ label }}</option>{% endfor %}
  </select>
  <button>Send</button>
</form>
{% endfor %}
