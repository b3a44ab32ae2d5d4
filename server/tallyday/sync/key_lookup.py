"""Bulk reads whose cost follows the number of keys, not the number of the user's rows."""

from functools import cache
from typing import Any

from sqlalchemy import ARRAY, FromClause, Select, Uuid, bindparam, func, select, true


@cache
def build_key_lookup(
    table: FromClause, key_column: str, **filters: str
) -> Select[*tuple[Any, ...]]:
    """Select the rows of the parameter `user_id` whose `key_column` is in the parameter `keys`.

    With `= ANY(keys)`, PostgreSQL scans all of a user's rows when its statistics underestimate
    them. A lateral subquery probes the index once per key instead. OFFSET 0 keeps the planner from
    flattening it, and the scalar subquery makes it plan for an average user.
    """
    keys = func.unnest(bindparam("keys", type_=ARRAY(Uuid))).table_valued("key").render_derived()
    user_id = select(bindparam("user_id", type_=Uuid)).scalar_subquery()
    rows = (
        select(table)
        .filter_by(**filters)
        .where(table.c.user_id == user_id, table.c[key_column] == keys.c.key)
        .offset(0)
        .lateral()
    )
    return select(rows).select_from(keys.join(rows, true()))
