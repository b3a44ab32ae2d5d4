"""Phone numbers, which are stored in E.164."""

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat, ValidationResult


def parse_possible_number(text: str, region: str) -> PhoneNumber | None:
    """Read a national number as one of `region`. Return None unless the number is complete."""
    try:
        number = phonenumbers.parse(text, region)
    except NumberParseException:
        return None
    # is_possible_number would also accept a local number without its area code.
    result = phonenumbers.is_possible_number_with_reason(number)
    return number if result == ValidationResult.IS_POSSIBLE else None


def format_e164(number: PhoneNumber) -> str:
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
