from hypothesis import given, settings
from hypothesis import strategies as st

from dev.ledger_factories import Json, build_product_fields, build_record_change, create_id
from tillbook.sync.merging import EMPTY_STATE, RecordState, merge_change
from tillbook.sync.schemas import RecordChange

PRODUCT_ID = create_id()
NOW = 1_000_000

edited_fields = st.dictionaries(
    st.sampled_from(["retailPrice", "wholesalePrice", "safeMin"]),
    st.none() | st.integers(0, 9),
    min_size=1,
)
edits_by_time = st.dictionaries(st.integers(2, NOW), edited_fields, max_size=8)


def merge_edits(edits: list[tuple[int, Json]]) -> RecordState:
    state = EMPTY_STATE
    for edited_at, fields in [(1, build_product_fields()), *edits]:
        change = build_record_change("products", PRODUCT_ID, fields, edited_at)
        state = merge_change(state, RecordChange.model_validate(change), NOW)
    return state


@settings(derandomize=True, deadline=None)
@given(edits_by_time.flatmap(lambda edits: st.permutations(list(edits.items()))))
def test_any_arrival_order_equals_applying_the_edits_in_time_order(
    edits: list[tuple[int, Json]],
) -> None:
    expected_payload = build_product_fields(id=PRODUCT_ID, updatedAt=1)
    for edited_at, fields in sorted(edits):
        expected_payload |= {**fields, "updatedAt": edited_at}

    assert merge_edits(edits).payload == expected_payload
