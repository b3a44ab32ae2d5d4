import json


def build_json_rates(*quotations):
    """Return the JSON format for (date, quote, rate) tuples against USD."""
    records = [
        {"date": date, "base": "USD", "quote": quote, "rate": rate}
        for date, quote, rate in quotations
    ]
    return json.dumps(records).encode()


def fetch_rates(owner, **query):
    response = owner.http_client.get("/rates", query_string=query)
    assert response.status_code == 200, response.json
    return [(rate["date"], rate["currency"], rate["per_usd"]) for rate in response.json["rates"]]
