def run_billing(client, period="2027-05", **fields):
    return client.post("/billing-runs", {"period": period, "dueDate": "2099-05-20", **fields})


def list_amounts(client, period="2027-05"):
    return [bill["amount"] for bill in client.list_items("/bills", period=period)]


def list_problem_codes(response):
    return [problem["code"] for problem in response.json["problems"]]
