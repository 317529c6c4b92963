import { useEffect, useEffectEvent, useState } from "react";
import { useSelector } from "react-redux";

import useAsyncAction from "./useAsyncAction";
import { useServices } from "../contexts/ServicesContext";
import { selectIsForeground } from "../state/sync/connection";
import { buildContactRows } from "../utils/contactRows";

async function readContacts({ contacts, sms }) {
  if (!(await sms.isAvailable())) {
    return { status: "smsUnavailable", rows: [] };
  }
  const permission = await contacts.getPermission();
  const status = permission === "undetermined" ? await contacts.requestPermission() : permission;
  if (status !== "granted" && status !== "limited") {
    return { status: "denied", rows: [] };
  }
  return { status, rows: buildContactRows(await contacts.listContacts()) };
}

/**
 * Holds the address book in component state, so that it is never stored. It is read again on
 * return to the foreground, since the permission may have changed in Settings.
 *
 * `status` is "loading", "smsUnavailable", "denied", "limited" or "granted".
 */
export default function useDeviceContacts() {
  const services = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [result, setResult] = useState({ status: "loading", rows: [] });

  const loadAction = useAsyncAction(async () => setResult(await readContacts(services)));
  const accessAction = useAsyncAction(async () => {
    await services.contacts.presentAccessPicker();
    await loadAction.runAction();
  });
  const reloadContacts = useEffectEvent(loadAction.runAction);

  useEffect(() => {
    if (isForeground) {
      reloadContacts();
    }
  }, [isForeground]);

  return {
    ...result,
    hasFailed: Boolean(loadAction.error),
    loadContacts: loadAction.runAction,
    requestMoreContacts: accessAction.runAction,
  };
}
