import createObservableState from "./observableState";

const NUMBERS_BY_NAME = {
  "Abuela Carmen": { mobile: "+52 55 5550 0101" },
  "Ben Carter": { mobile: "(415) 555-0134" },
  "Dr. Patel": { work: "555-0142" },
  "Grace Liu": { mobile: "415.555.0167", home: "415-555-0168" },
  "Hannah Brooks": {},
  "José Ramírez": { mobile: "+1 415 555 0119" },
  "Marcus Bell": { mobile: "4155550188" },
  "Priya Shah": { mobile: "1 (628) 555-0123" },
};
const SAMPLE_CONTACTS = Object.entries(NUMBERS_BY_NAME).map(([name, numbersByLabel]) => ({
  id: name,
  name,
  phones: Object.entries(numbersByLabel).map(([label, number]) => ({ label, number })),
}));

export default function createFakeContacts() {
  const state = createObservableState({
    permission: "undetermined",
    // What the user answers to the system prompt.
    promptResult: "granted",
    contacts: SAMPLE_CONTACTS,
    // How many of `contacts` the "limited" permission exposes.
    sharedContactCount: 2,
  });
  const { getState, setState } = state;

  return {
    ...state,
    getPermission: async () => getState().permission,
    async requestPermission() {
      setState({ permission: getState().promptResult });
      return getState().permission;
    },
    presentAccessPicker: async () => setState({ sharedContactCount: getState().contacts.length }),
    async listContacts() {
      const { permission, contacts, sharedContactCount } = getState();
      if (permission !== "granted" && permission !== "limited") {
        throw new Error(`contacts permission is ${permission}`);
      }
      return permission === "limited" ? contacts.slice(0, sharedContactCount) : contacts;
    },
  };
}
