import useServerMessages from "./useServerMessages";

export default function ServerMessagePanel({ device }) {
  const { emails, smsMessages } = useServerMessages(device);

  return (
    <section>
      <h2>Mail and SMS from the server</h2>
      {[...emails.slice(-3), ...smsMessages.slice(-3)].map((message, index) => (
        <div key={index}>
          <b>{message.to}</b>: {message.subject ?? message.body}
        </div>
      ))}
    </section>
  );
}
