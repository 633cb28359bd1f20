@import '../fonts.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#e9ebe4, #1c1f1a);
  --surface: light-dark(#ffffff, #11130f);
  --border: light-dark(#d9ddd2, #2c3028);
  --text: light-dark(#11130f, #f6f7f3);
  --text-muted: light-dark(#5a6054, #a5ac9d);
  --accent: light-dark(#4c5a00, #ddf23b);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.35 Outfit-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

main > iframe {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #000000;
  border-radius: 48px;
}

aside {
  display: flex;
  flex: 1 1 300px;
  flex-wrap: wrap;
  gap: 12px;
  max-width: 680px;
}

header {
  width: 100%;
  padding-block: 8px;
}

.column,
section {
  display: flex;
  flex-direction: column;
}

.column {
  flex: 1 1 280px;
  gap: 12px;
  min-width: 0;
}

section {
  gap: 8px;
  max-height: 640px;
  overflow-y: auto;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.row {
  display: flex;
  gap: 8px;
}

h1,
h2,
strong {
  margin: 0;
  font-family: Outfit-SemiBold, sans-serif;
  font-weight: normal;
}

h2 {
  font-size: 17px;
}

p,
label,
small {
  display: block;
  margin: 0;
  color: var(--text-muted);
  font-size: inherit;
}

a {
  color: var(--accent);
}

[role='alert'] {
  color: light-dark(#b3261e, #ff8a80);
}

button,
input {
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  flex-grow: 1;
}

button,
summary {
  cursor: pointer;
}

button:hover {
  border-color: var(--accent);
}

button[aria-pressed='true'] {
  background: #ddf23b;
  color: #11130f;
}

.login {
  text-align: start;
}

details {
  padding-top: 8px;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}

.content {
  margin-top: 8px;
  white-space: pre-wrap;
}

.email {
  display: block;
  width: 100%;
  height: 480px;
  margin-bottom: 8px;
  border: 0;
  border-radius: 12px;
}
