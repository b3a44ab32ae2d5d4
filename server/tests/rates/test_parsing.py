import codecs
from datetime import date
from decimal import Decimal

import pytest

from tallyday.rates.parsing import RateSourceError, parse_rates
from tests.support.rates import build_json_rates

ECB_XML = b"""<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
    xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>
    <Cube time='2027-01-11'>
      <Cube currency='USD' rate='1.2500'/><Cube currency='JPY' rate='187.50'/>
    </Cube>
    <Cube time='2027-01-08'><Cube currency='USD' rate='1.2000'/></Cube>
  </Cube>
</gesmes:Envelope>"""


def test_ecb_history_becomes_rates_per_usd():
    assert parse_rates(ECB_XML) == [
        ("EUR", date(2027, 1, 8), Decimal("0.8333333333333333")),
        ("EUR", date(2027, 1, 11), Decimal("0.8")),
        ("JPY", date(2027, 1, 11), Decimal("150")),
    ]


def test_json_rate_keeps_digits_that_a_float_would_change():
    content = b'[{"date":"2027-01-08","base":"USD","quote":"IDR","rate":9007.199254740993}]'
    assert parse_rates(content)[0].per_usd == Decimal("9007.199254740993")


def test_json_with_another_base_becomes_rates_per_usd():
    content = b"""[{"date":"2027-01-08","base":"GBP","quote":"USD","rate":1.25},
                   {"date":"2027-01-08","base":"GBP","quote":"UAH","rate":50}]"""
    rates = {rate.currency: rate.per_usd for rate in parse_rates(content)}
    assert rates == {"GBP": Decimal("0.8"), "UAH": 40}


def test_byte_order_mark_and_leading_whitespace_are_accepted():
    assert parse_rates(codecs.BOM_UTF8 + b"\r\n" + ECB_XML) == parse_rates(ECB_XML)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "neither ECB XML nor a JSON list"),
        (b'{"message": "quota exceeded"}', "neither ECB XML nor a JSON list"),
        (b"[]", "no rates"),
        (b"<html><body>Maintenance</body></html>", "no rates"),
        (ECB_XML[:-30], "malformed content"),
        (b"\xff\xfe", "malformed content"),
        (build_json_rates(("2027-01-08", "EUR", 0)), "invalid record: rate"),
        (build_json_rates(("08.01.2027", "EUR", 0.9)), "invalid record: date"),
    ],
)
def test_unusable_content_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(RateSourceError, match=expected_message):
        parse_rates(content)
