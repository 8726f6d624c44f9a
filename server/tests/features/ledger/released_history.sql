CREATE TEMPORARY TABLE cases AS
SELECT name, status, now() - age AS created_at, gen_random_uuid() AS bill_id,
    gen_random_uuid() AS payment_id, houses.town_id, houses.id AS house_id, household_id, sort_key,
    users.id AS user_id
FROM (
    VALUES ('undone', 'undone', interval '9 days'), ('released', 'pending', interval '5 days'),
        ('declined retry', 'pending', interval '1 hour')
) AS history (name, status, age)
JOIN houses ON number = '12'
JOIN users ON users.house_id = houses.id AND role = 'owner';

INSERT INTO bills (id, town_id, house_id, household_id, created_at, house_sort_key, utility, label,
    period, amount, due_date)
SELECT bill_id, town_id, house_id, household_id, created_at, sort_key, 'other', name, '2026-01',
    700, '2026-02-20'
FROM cases;

INSERT INTO payments (id, town_id, house_id, household_id, created_at, method, status, amount,
    created_by, note, paid_at, undone_at)
SELECT payment_id, town_id, house_id, household_id, created_at,
    CASE status WHEN 'undone' THEN 'cash' ELSE 'online' END, status, 700, user_id, name,
    CASE status WHEN 'undone' THEN created_at END, CASE status WHEN 'undone' THEN now() END
FROM cases;

INSERT INTO payment_items (payment_id, bill_id, amount) SELECT payment_id, bill_id, 700 FROM cases;

-- House 12 is sold: its members go, and its open bills move to the buyer.
UPDATE users SET removed_at = '2099-01-01', created_at = '2020-01-01', email = NULL
WHERE house_id IN (SELECT house_id FROM cases);
UPDATE houses SET household_id = gen_random_uuid() WHERE number = '12';
UPDATE bills SET household_id = houses.household_id
FROM houses WHERE houses.id = house_id AND paid_at IS NULL AND voided_at IS NULL;
