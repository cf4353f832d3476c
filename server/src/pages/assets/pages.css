@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('Manrope-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f4f7fb;
  --surface: #ffffff;
  --divider: #dde5ee;
  --control-border: #73839a;
  --text: #0f1b2d;
  --text-secondary: #45556c;
  --primary: #1463b8;
  --on-primary: #ffffff;
  --primary-tint: #e0eefd;
  --danger: #b92531;
  --on-danger: #ffffff;
  --spark-text: #845400;
  --spark-tint: #fff3d1;
  --brand-gradient: linear-gradient(135deg, #124f9e, #0672b0);
  --column-width: min(38rem, 100% - 32px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #152033;
    --divider: #2a3a55;
    --control-border: #7487a5;
    --text: #eef4fc;
    --text-secondary: #b7c5d9;
    --primary: #5cc8ff;
    --on-primary: #06203a;
    --primary-tint: #14344f;
    --danger: #ff939a;
    --on-danger: #3a0a0f;
    --spark-text: #ffd267;
    --spark-tint: #3a2e10;
    --brand-gradient: linear-gradient(135deg, #103a75, #075a8c);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.55 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 28px 0 72px;
  border-radius: 0 0 28px 28px;
  background:
    radial-gradient(circle at 95% -20%, #31c6fe99, transparent 180px), var(--brand-gradient);
}

.brand,
h1,
h2 {
  font:
    700 1.625rem/1.25 Manrope,
    sans-serif;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  width: var(--column-width);
  margin: 0 auto;
  color: #ffffff;
}

main {
  width: var(--column-width);
  margin: -44px auto 0;
  padding: clamp(22px, 5vw, 40px);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 4px 24px #0f1b2d14;
}

h1,
h2,
dt,
label,
strong {
  color: var(--text);
}

h2 {
  margin-top: 28px;
  font-size: 1.125rem;
}

p {
  margin-top: 12px;
}

a {
  color: var(--primary);
}

dl {
  margin: 24px 0 0;
  padding: 0 16px;
  border-radius: 16px;
  background: var(--background);
}

dl div {
  padding: 14px 0;
}

dl div + div {
  border-top: 1px solid var(--divider);
}

dt,
label {
  font-weight: 600;
}

form {
  margin-top: 20px;
}

input {
  width: 100%;
  min-height: 52px;
  margin-top: 6px;
  padding: 0 14px;
  border: 1px solid var(--control-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--danger);
}

.button {
  display: block;
  width: 100%;
  margin-top: 20px;
  padding: 14px 24px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button + .button {
  margin-top: 12px;
}

.button:active {
  opacity: 0.8;
}

.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}

.danger {
  background: var(--danger);
  color: var(--on-danger);
}

.notice {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--spark-tint);
  color: var(--spark-text);
}

.error {
  margin-top: 6px;
  color: var(--danger);
}

.date,
.hint,
nav {
  font-size: 0.875rem;
}

.centered {
  text-wrap: balance;
  text-align: center;
}

.emblem {
  width: 80px;
  height: 80px;
  margin: 8px auto 28px;
  padding: 18px;
  border-radius: 22px;
  background: linear-gradient(135deg, #166cb5, #31c6fe);
  rotate: 6deg;
  fill: none;
  stroke: #ffffff;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

nav {
  width: var(--column-width);
  margin: 16px auto 32px;
  text-align: center;
}

nav a {
  display: inline-block;
  padding: 12px 10px;
  color: var(--text-secondary);
}
