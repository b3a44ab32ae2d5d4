"""Interval arithmetic. Instants are POSIX seconds, so a slot keeps its length across DST."""

from bisect import bisect_right
from collections.abc import Iterable

# Half-open: [start, end).
Interval = tuple[int, int]


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Join the intervals that overlap or touch, and sort the result."""
    merged: list[Interval] = []
    for start, end in sorted(intervals):
        if not merged or merged[-1][1] < start:
            merged.append((start, end))
        elif merged[-1][1] < end:
            merged[-1] = (merged[-1][0], end)
    return merged


def calculate_slots(
    working_intervals: Iterable[Interval],
    busy_intervals: Iterable[Interval],
    duration_seconds: int,
    step_seconds: int,
) -> list[int]:
    """Return the starts that fit inside a working interval and intersect no busy interval."""
    busy = merge_intervals(busy_intervals)
    busy_ends = [end for _, end in busy]
    slots = []
    for working_start, working_end in working_intervals:
        for start in range(working_start, working_end - duration_seconds + 1, step_seconds):
            next_index = bisect_right(busy_ends, start)
            if next_index == len(busy) or busy[next_index][0] >= start + duration_seconds:
                slots.append(start)
    return slots
