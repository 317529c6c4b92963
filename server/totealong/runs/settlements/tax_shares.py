"""Proportional allocation of a run's tax. The app mirrors it in utils/taxShares.js."""

from collections.abc import Sequence
from typing import NamedTuple


class TaxParticipant(NamedTuple):
    spent_cents: int
    fixed_share_cents: int | None = None


def calculate_tax_shares(tax_cents: int, participants: Sequence[TaxParticipant]) -> list[int]:
    """Return each participant's share. Fixed shares stay, and the others split the rest."""
    fixed_shares = [fixed_share or 0 for _, fixed_share in participants]
    shares = _allocate_cents(
        max(tax_cents - sum(fixed_shares), 0),
        [spent_cents if fixed_share is None else 0 for spent_cents, fixed_share in participants],
    )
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
