/** What a user can do with money. See runActions.js for the format. */
import {
  createPayment,
  disableOnMe,
  enableOnMe,
  setItemPrice,
  setRunTax,
  updateSettlement,
} from "../../../state/settlements/mutations";
import { buildPayment, isPayable } from "../../../utils/settlements";

export default {
  updateSettlement: {
    weight: 12,
    collection: "settlements",
    buildAction({ random, userId }, { requestId, runnerId }) {
      const cents = random.drawInteger(900);
      const updates =
        runnerId === userId
          ? [{ giftCents: cents }, { totalOverrideCents: cents }, { state: "waived" }]
          : [{ tipCents: cents }, { state: "open" }];
      return updateSettlement({ requestId, ...random.drawElement(updates) });
    },
  },
  paySettlement: {
    weight: 12,
    collection: "settlements",
    isEligible: isPayable,
    buildAction: (_context, settlement) => createPayment(buildPayment([settlement], "other")),
  },
  correctPrice: {
    weight: 8,
    collection: "items",
    isEligible(item, { device, userId }) {
      const request = device.getEntity("requests", item.requestId);
      return item.checked && !item.surprise && request?.completedAt && request.runnerId === userId;
    },
    buildAction: ({ random }, item) => setItemPrice(item, random.drawInteger(2000)),
  },
  setTax: {
    weight: 4,
    collection: "runs",
    isEligible: (run, { userId }) => run.status === "done" && run.runnerId === userId,
    buildAction: ({ random }, run) =>
      setRunTax({ runId: run.id, taxCents: random.drawInteger(500) }),
  },
  toggleOnMe: {
    collection: "users",
    buildAction: ({ random }, { id }) =>
      random.drawElement([enableOnMe, disableOnMe])({ receiverId: id }),
  },
};
