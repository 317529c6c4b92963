/**
 * Adds the fields that `changes` implies, so that an item is never both checked and sold out.
 *
 * @param {import("../api/schema").components["schemas"]["ItemUpdate"]} changes
 */
export function addImpliedChanges(item, changes) {
  const withdrawnProposal = item.proposalText ? { proposalText: null } : {};
  if (changes.soldOut || changes.proposalText) {
    return { checked: false, soldOut: true, substituteText: null, ...changes };
  }
  if (changes.substituteText) {
    return { checked: true, soldOut: false, ...withdrawnProposal, ...changes };
  }
  if (changes.checked && item.soldOut) {
    const substituteText = item.proposalStatus === "accepted" ? item.proposalText : null;
    return { soldOut: false, substituteText, ...withdrawnProposal, ...changes };
  }
  if (changes.checked === false && item.substituteText) {
    return { substituteText: null, ...changes };
  }
  return changes.soldOut === false ? { ...withdrawnProposal, ...changes } : changes;
}
