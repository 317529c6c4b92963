"""Proportional allocation of a run's tax. The app mirrors it in utils/taxShares.js."""

from collections.abc import Sequence
from typing import NamedTuple


class TaxParticipant(NamedTuple):
    # None while one of their prices is missing.
    spent_cents: int | None
    fixed_share_cents: int | None = None


def calculate_tax_shares(tax_cents: int, participants: Sequence[TaxParticipant]) -> list[int]:
    """Return each participant's share. `participants[0]` is the runner.

    Fixed shares stay. No other requester exceeds their proportional share, which is zero until
    every `spent_cents` is known. The runner covers the remainder.
    """
    weights = [spent for spent, _ in participants if spent is not None]
    if len(weights) < len(participants):
        weights = [0] * len(participants)
    proportional_shares = _allocate_cents(tax_cents, weights)
    max_shares = [
        share if participant.fixed_share_cents is None else 0
        for participant, share in zip(participants, proportional_shares, strict=True)
    ]
    fixed_shares = [fixed_share or 0 for _, fixed_share in participants]
    unfixed_cents = max(tax_cents - sum(fixed_shares), 0)
    shares = _allocate_cents(min(unfixed_cents, sum(max_shares)), max_shares)
    shares[0] += unfixed_cents - sum(shares)
    return [fixed_share + share for fixed_share, share in zip(fixed_shares, shares, strict=True)]


def _allocate_cents(total_cents: int, weights: list[int]) -> list[int]:
    """Split `total_cents` by largest remainder. Ties go to the lower index."""
    weight_sum = sum(weights)
    if weight_sum == 0:
        return weights
    shares = [total_cents * weight // weight_sum for weight in weights]
    remainders = [total_cents * weight % weight_sum for weight in weights]
    indexes = sorted(range(len(weights)), key=lambda index: -remainders[index])
    for index in indexes[: total_cents - sum(shares)]:
        shares[index] += 1
    return shares
