import StateSelect from "./StateSelect";
import useServiceState from "./useServiceState";

export default function InvitePanel({ device }) {
  const { contacts, sms, linking } = device.services;
  const lastMessage = useServiceState(sms).composedMessages.at(-1);

  return (
    <section>
      <h2>Invites</h2>
      <form action={(formData) => linking.simulateIncomingUrl(formData.get("url"))}>
        <input name="url" aria-label="Link to open" placeholder="Paste an invite link" />{" "}
        <button>Open link</button>
      </form>
      <StateSelect
        label="Contacts"
        service={contacts}
        name="permission"
        onChange={device.simulateSettingsVisit}
        options={["undetermined", "granted", "limited", "denied"]}
      />
      <StateSelect
        label="SMS composer"
        service={sms}
        name="composerResult"
        options={["sent", "cancelled", "unknown", "unavailable"]}
      />
      {lastMessage && (
        <div>
          To {lastMessage.recipients.join(", ")}: {lastMessage.body}
        </div>
      )}
    </section>
  );
}
