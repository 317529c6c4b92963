@font-face {
  font-family: Alata;
  src: url("fonts/alata-400.woff2");
  font-display: swap;
}

@font-face {
  font-family: Lexend;
  src: url("fonts/lexend-400.woff2");
  font-display: swap;
}

@font-face {
  font-family: Lexend;
  font-weight: 600;
  src: url("fonts/lexend-600.woff2");
  font-display: swap;
}

/* The values of the app's config/theme.js. */
:root {
  color-scheme: light dark;
  --background: #faf7f1;
  --surface: #ffffff;
  --border: #e9e4da;
  --outline: #858f88;
  --text: #1d2621;
  --secondary-text: #5c665f;
  --header: #14714a;
  --accent: #14714a;
  --tint: #e0f2e7;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121614;
    --surface: #1e2421;
    --border: #323a35;
    --text: #f1f4f0;
    --secondary-text: #a9b4ad;
    --header: #115c3d;
    --accent: #7fd8a8;
    --tint: #1d3629;
    --danger: #ff9f94;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Lexend, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 20px 16px 36px;
  border-radius: 0 0 50% 50% / 0 0 28px 28px;
  background: var(--header);
  color: #ffffff;
  text-align: center;
}

main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex: 1;
  gap: 16px;
  width: min(100%, 36rem);
  margin: 0 auto;
  padding: 24px 16px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-bottom: 16px;
  font-size: 0.875rem;
}

footer a {
  padding: 12px 6px;
  color: var(--secondary-text);
}

.brand,
h1 {
  font: 400 1.5rem/1.25 Alata, system-ui, sans-serif;
}

h1 {
  font-size: 2rem;
}

h2 {
  font-size: 1.0625rem;
}

h2,
strong,
label {
  font-weight: 600;
}

a {
  color: var(--accent);
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

input {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

#code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.button {
  padding: 14px 24px;
  border: 1px solid #ffb23e;
  border-radius: 999px;
  background: #ffb23e;
  color: #2a1c00;
  font: 600 1.0625rem/1.5 Lexend, system-ui, sans-serif;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.65;
}

.button.secondary {
  border-color: var(--outline);
  background: var(--surface);
  color: var(--text);
}

.button.danger {
  border-color: var(--danger);
  background: var(--surface);
  color: var(--danger);
}

.hint,
.introduction p {
  color: var(--secondary-text);
}

.error {
  color: var(--danger);
}

.introduction {
  display: grid;
  gap: 8px;
  text-align: center;
  text-wrap: balance;
}

.introduction img {
  justify-self: center;
  width: 80px;
  height: 80px;
  padding: 14px;
  border-radius: 14px;
  background: var(--tint);
}

form .hint {
  font-size: 0.875rem;
  text-align: center;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.steps img {
  flex: none;
  width: 48px;
  height: 48px;
  padding: 8px;
  border-radius: 14px;
  background: var(--tint);
}

.orbit {
  display: grid;
  place-items: center;
  width: 184px;
  height: 184px;
  margin: 28px auto 20px;
  border: 1.5px dashed #ffffff66;
  border-radius: 50%;
}

.orbit span {
  display: grid;
  grid-area: 1 / 1;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 50%;
}

.orbit img {
  width: 62%;
}

.orbit-center {
  width: 112px;
  background: #fff0d4;
}

.satellite {
  width: 46px;
  background: #ffffff;
  box-shadow: 0 3px 10px #00000024;
  transform: rotate(var(--angle)) translateY(92px) rotate(calc(-1 * var(--angle)));
}

.satellite:nth-child(2) { --angle: 0deg; }
.satellite:nth-child(3) { --angle: 72deg; }
.satellite:nth-child(4) { --angle: 144deg; }
.satellite:nth-child(5) { --angle: 216deg; }
.satellite:nth-child(6) { --angle: 288deg; }
