from understory.domain.enums import Root
from understory.domain.root_levels import (
    calculate_weekly_levels,
    select_focus_root,
    select_strengthened_roots,
)

EQUAL_LEVELS = dict.fromkeys(Root, 3)


def test_focus_root_has_the_lowest_level():
    levels = EQUAL_LEVELS | {Root.PURPOSE: 1}

    assert select_focus_root(levels, key_gap_root=Root.CONNECTION) == Root.PURPOSE


def test_tie_resolves_to_the_key_gap_root():
    assert select_focus_root(EQUAL_LEVELS, key_gap_root=Root.PURPOSE) == Root.PURPOSE


def test_tie_without_the_key_gap_root_resolves_to_root_order():
    levels = EQUAL_LEVELS | {Root.PURPOSE: 2, Root.CONNECTION: 2}

    assert select_focus_root(levels, key_gap_root=Root.BODY_ENERGY) == Root.CONNECTION


def test_root_is_strengthened_from_five_tasks():
    task_roots = [Root.PURPOSE] * 5 + [Root.CONNECTION] * 4

    assert select_strengthened_roots(task_roots) == [Root.PURPOSE]


def test_weekly_level_rises_by_one_for_a_strengthened_root():
    levels = calculate_weekly_levels(EQUAL_LEVELS, [Root.PURPOSE])

    assert levels == EQUAL_LEVELS | {Root.PURPOSE: 4}


def test_weekly_level_is_capped_at_five():
    levels = calculate_weekly_levels(EQUAL_LEVELS | {Root.PURPOSE: 5}, [Root.PURPOSE])

    assert levels[Root.PURPOSE] == 5
