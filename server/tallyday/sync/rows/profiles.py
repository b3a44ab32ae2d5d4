from tallyday.field_types import CurrencyCode, LocaleTag, RegionCode, ShortText, TimeZoneName
from tallyday.sync.rows.base import SyncedRow


class ProfileRow(SyncedRow):
    business_name: ShortText = ""
    business_address: ShortText = ""
    time_zone: TimeZoneName
    region: RegionCode
    locale: LocaleTag
    base_currency: CurrencyCode
