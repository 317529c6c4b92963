const DEMO_NAMES = ["Ana", "Dan", "Rosa", "Maya", "June"];

export default function AccountPanel({ device }) {
  return (
    <section>
      <h2>Sign in as</h2>
      {DEMO_NAMES.map((name) => (
        <button
          key={name}
          onClick={() => device.signIn({ email: `${name.toLowerCase()}@example.com` })}
        >
          {name}
        </button>
      ))}
    </section>
  );
}
