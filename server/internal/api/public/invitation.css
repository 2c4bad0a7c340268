:root {
  --background: #f3f3f8;
  --surface: #ffffff;
  --surface-muted: #e9e9f1;
  --border: rgb(0 0 0 / 8%);
  --text-primary: #0c0c14;
  --text-secondary: #565664;
  --brand: #0f766e;
  --on-brand: #ffffff;
  --heading-font: "Sora", system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #09090e;
    --surface: #13131b;
    --surface-muted: #202029;
    --border: rgb(255 255 255 / 9%);
    --text-primary: #f2f2f7;
    --text-secondary: #a6a6b3;
    --brand: #2dd4bf;
    --on-brand: #04211e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text-primary);
  font-family: "DM Sans", system-ui, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.45;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 700 1.25rem var(--heading-font);
}

h1 {
  font: 700 1.875rem / 1.2 var(--heading-font);
  letter-spacing: -0.02em;
}

h1 span {
  display: block;
  color: var(--brand);
}

h2 {
  font: 700 1.125rem var(--heading-font);
}

p {
  margin-top: 10px;
  color: var(--text-secondary);
}

svg {
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linejoin: round;
}

section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.logo {
  width: 36px;
  border-radius: 11px;
  background: var(--brand);
  color: var(--on-brand);
}

.passes {
  position: relative;
  width: 240px;
  height: 172px;
  margin: 32px auto 28px;
}

.pass {
  position: absolute;
  width: 100%;
  height: 124px;
  padding: 16px;
  border-radius: 20px;
  color: #ffffff;
  font: 700 15px var(--heading-font);
}

.pass svg {
  position: absolute;
  right: 16px;
  bottom: 16px;
  width: 52px;
  border-radius: 14px;
  background: #ffffff;
  color: #084c94;
}

.indigo {
  background: linear-gradient(135deg, #5b3fd9, #37248f);
  transform: rotate(-6deg);
}

.orange {
  background: linear-gradient(135deg, #fda43c, #f97f16);
  transform: translateY(16px) rotate(-4deg);
}

.red {
  background: linear-gradient(135deg, #d01f3c, #94122b);
  transform: translateY(32px) rotate(-2deg);
}

.blue {
  background:
    radial-gradient(circle at 85% -30%, #fff0 118px, #fff1 119px 134px, #fff0 135px),
    linear-gradient(135deg, #0b6bcb, #084c94);
  transform: translateY(48px);
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--surface-muted);
  color: inherit;
  font: 700 1rem var(--heading-font);
  text-align: center;
  text-decoration: none;
}

.button:active {
  transform: scale(0.98);
}

.primary {
  margin: 24px 0;
  background: var(--brand);
  color: var(--on-brand);
}

.stores:not(:empty) {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9rem, 100%), 1fr));
  gap: 10px;
  margin-top: 16px;
}
