* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #cbd5e1;
  color: #0f172a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

.phone {
  box-sizing: content-box;
  height: min(844px, 100vh - 56px);
  border: 8px solid #0f172a;
  border-radius: 48px;
  background: #312e81;
}

aside {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 440px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}

h2 {
  margin: 0;
  color: #5b6b82;
  font-size: 11px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

p,
figure {
  margin: 0;
  overflow-wrap: anywhere;
}

.hint,
figcaption {
  color: #5b6b82;
}

.row,
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.row > * {
  flex: auto;
}

button,
select,
input[type='text'] {
  padding: 6px 12px;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: #fff;
  font: inherit;
  accent-color: #4f46e5;
}

button {
  cursor: pointer;
}

button.primary {
  border-color: #4f46e5;
  background: #4f46e5;
  color: #fff;
  font-weight: 600;
}

input[type='file'] {
  width: 220px;
}

.paper {
  display: block;
  max-width: 100%;
  border: 1px solid #e2e8f0;
  background: #fff;
}

iframe.paper {
  width: 100%;
  height: 420px;
}
