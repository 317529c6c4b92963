import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";

const CONTACT_FIELDS = [ContactField.FULL_NAME, ContactField.PHONES];

/** @returns {"undetermined" | "denied" | "limited" | "granted"} */
function getPermissionName({ status, accessPrivileges }) {
  return accessPrivileges === "limited" ? "limited" : status;
}

export default {
  getPermission: async () => getPermissionName(await getPermissionsAsync()),
  requestPermission: async () => getPermissionName(await requestPermissionsAsync()),
  /** Lets the user share more contacts. Only for the "limited" permission of iOS 18 and later. */
  presentAccessPicker: () => Contact.presentAccessPicker(),
  async listContacts() {
    const contacts = await Contact.getAllDetails(CONTACT_FIELDS);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName,
      phones: (phones ?? []).filter((phone) => phone.number),
    }));
  },
};
