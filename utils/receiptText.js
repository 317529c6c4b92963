/** The wording of a receipt, shared by its screens and its plain-text form. */
import { formatCalendarDay } from "./dates";
import { getItemTitle } from "./itemTitle";
import { formatCents, sumCents } from "./money";
import { isAwaitingPrices } from "./settlements";

// In digits, English and Spanish put the day and the month in opposite orders.
const DATE_FORMAT = { year: "numeric", month: "short", day: "numeric" };

/** Returns the store and the day on which `run` was done. */
export function describeDoneRun(run, language) {
  return `${run.chainName} · ${formatCalendarDay(run.doneAt, language)}`;
}

/** Returns `{title, subtitle, amountText}` for one item. */
export function describeReceiptItem(item, t) {
  if (!item.checked) {
    const subtitle = t(item.soldOut ? "receipts.item.soldOut" : "receipts.item.notBought");
    return { title: item.text, subtitle };
  }
  return {
    title: getItemTitle(item),
    subtitle: item.substituteText && t("items.status.substituted", { text: item.text }),
    amountText: item.priceCents === null ? undefined : formatCents(item.priceCents),
  };
}

/** Returns the `{label, amountText, isDeduction}` lines that lead to the net amount. */
export function listAmountLines({ settlement, isRunner, counterpartyName }, t) {
  const { totalOverrideCents, itemsCents, taxCents, tipCents, giftCents, paidCents } = settlement;
  const hasOverride = totalOverrideCents !== null;
  const centsByKind = {
    total: totalOverrideCents,
    items: hasOverride ? 0 : itemsCents,
    tax: hasOverride ? 0 : taxCents,
    tip: tipCents,
    [isRunner ? "giftGiven" : "giftReceived"]: -giftCents,
    paid: settlement.balanceCents === 0 ? 0 : -paidCents,
  };
  return Object.entries(centsByKind)
    .filter(([, cents]) => cents)
    .map(([kind, cents]) => ({
      isDeduction: cents < 0,
      label: t(`settlements.lines.${kind}`, { name: counterpartyName }),
      amountText: `${cents < 0 ? "−" : ""}${formatCents(Math.abs(cents))}`,
    }));
}

/** Describes a balance. `creditCents` is what the counterparty `name` owes the user. */
export function describeCredit(creditCents, name, t) {
  if (creditCents === 0) {
    return t("settlements.outcome.even", { name });
  }
  return t(creditCents > 0 ? "settlements.outcome.credit" : "settlements.outcome.debt", { name });
}

export function describeBalanceTotals(balances, t) {
  const amounts = balances.map(({ creditCents }) => creditCents);
  const centsByKind = {
    debt: -sumCents(amounts.filter((cents) => cents < 0)),
    credit: sumCents(amounts.filter((cents) => cents > 0)),
  };
  return Object.entries(centsByKind)
    .filter(([, cents]) => cents > 0)
    .map(([kind, cents]) => t(`receipts.totals.${kind}`, { amount: formatCents(cents) }))
    .join(" · ");
}

/** Returns the bottom line as `{label, amountText}`, without an amount when there is none to show. */
export function describeOutcome({ settlement, isRunner, counterpartyName: name }, t) {
  const { state, method, balanceCents, netCents, missingPriceCount } = settlement;
  if (isAwaitingPrices(settlement)) {
    return { label: t("settlements.outcome.missingPrices", { count: missingPriceCount }) };
  }
  if (balanceCents !== 0) {
    return {
      label: describeCredit(isRunner ? balanceCents : -balanceCents, name, t),
      amountText: formatCents(Math.abs(balanceCents)),
    };
  }
  if (state === "paid") {
    const methodKey = method === "gift" ? "other" : method;
    return { label: t(`settlements.outcome.paid.${methodKey}`), amountText: formatCents(netCents) };
  }
  return { label: t("settlements.outcome.nothingOwed") };
}

function joinLine(label, amountText) {
  return amountText ? `${label}: ${amountText}` : label;
}

function formatItemLine(item, t) {
  const { title, subtitle, amountText } = describeReceiptItem(item, t);
  return joinLine(subtitle ? `• ${title} (${subtitle})` : `• ${title}`, amountText);
}

/** Names both parties, because whoever reads a shared receipt is not "you". */
function formatSettlementLines(settlement, { runnerName, requesterName }, t) {
  const receipt = { settlement, isRunner: false, counterpartyName: runnerName };
  const outcome = describeOutcome(receipt, t);
  if (settlement.payeeId && outcome.amountText) {
    const [payer, payee] =
      settlement.balanceCents > 0 ? [requesterName, runnerName] : [runnerName, requesterName];
    outcome.label = t("receipts.sharing.debt", { payer, payee });
  }
  return [...listAmountLines(receipt, t), outcome].map((line) =>
    joinLine(line.label, line.amountText),
  );
}

export function formatReceiptText({ run, request, items, settlement }, names, { t, language }) {
  const date = new Date(request.completedAt).toLocaleDateString(`${language}-US`, DATE_FORMAT);
  const sections = [
    [`${run.chainName} · ${date}`],
    items.map((item) => formatItemLine(item, t)),
    ...(settlement ? [formatSettlementLines(settlement, names, t)] : []),
  ];
  return sections.map((lines) => lines.join("\n")).join("\n\n");
}
