:root {
  --accent: #1463b8;
  --tint: #e0eefd;
  --divider: #dde5ee;
}
.stress {
  --accent: #0a6c78;
  --tint: #daf5f6;
}
.overthinking {
  --accent: #6b35cf;
  --tint: #efe9fe;
}
.confidence {
  --accent: #a84308;
  --tint: #ffeddd;
}
.emotions {
  --accent: #b31e67;
  --tint: #fde8f2;
}
.social {
  --accent: #2c6e1b;
  --tint: #e5f6dc;
}

body {
  display: flex;
  justify-content: center;
  gap: 3rem;
  margin: 0;
  padding: 0 1rem;
  background: #f4f7fb;
  color: #0f1b2d;
  font:
    1.0625rem/1.55 system-ui,
    sans-serif;
}
nav {
  position: sticky;
  top: 0;
  flex: none;
  max-height: 100vh;
  overflow-y: auto;
  font-size: 0.9375rem;
}
nav a {
  display: block;
  padding: 0.35rem 0;
  text-decoration: none;
}
nav .brand {
  margin: 2.5rem 0 0.5rem;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
}
main {
  min-width: 0;
  max-width: 46rem;
  padding-bottom: 4rem;
}
section {
  padding-top: 2.5rem;
}
article {
  margin-top: 1rem;
  padding: 1.25rem 1.5rem;
  border: 1px solid var(--divider);
  border-radius: 1rem;
  background: #fff;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0.25rem 1rem;
}

h1,
h2,
h3 {
  margin: 0;
  line-height: 1.25;
}
h3::first-letter {
  text-transform: uppercase;
}
h2,
h4,
a {
  color: var(--accent);
}
h4,
.body h2 {
  margin: 1rem 0 -0.75rem;
  font-size: 1rem;
}
blockquote {
  margin: 1rem 0;
  padding-left: 1rem;
  border-left: 3px solid var(--accent);
}
dt {
  font-weight: 600;
}
dd {
  margin: 0.125rem 0 0.75rem;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.5rem 0;
  text-align: left;
}
tr + tr {
  border-top: 1px solid var(--divider);
}

.trailing {
  padding-left: 1rem;
  text-align: right;
  white-space: nowrap;
}
.details {
  margin: 0.125rem 0;
  color: #586880;
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}
.days {
  columns: 18rem;
  column-gap: 2.5rem;
  font-size: 0.9375rem;
}
.exercise {
  display: flow-root;
  padding: 0 1.25rem;
  border-radius: 0.75rem;
  background: var(--tint);
}
.chip,
.status {
  display: inline-block;
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
}
.chip {
  border: 1px solid var(--accent);
  background: #fff;
}
.status {
  background: #fff3d1;
  color: #845400;
}
.status.reviewed {
  background: #dff6ea;
  color: #0b7048;
  white-space: normal;
}

@media print, (max-width: 56rem) {
  nav {
    display: none;
  }
}

@media print {
  body {
    display: block;
    background: none;
    font-size: 11pt;
  }
  section + section {
    break-before: page;
  }
  tr,
  .exercise {
    break-inside: avoid;
  }
}
