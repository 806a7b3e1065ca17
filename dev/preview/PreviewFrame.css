.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  background: #dde2ea;
  color: #121a26;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

.preview iframe {
  width: min(390px, 100vw);
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  background: #0b55a8;
  box-shadow: 0 0 0 8px #121a26;
}

.preview aside {
  display: grid;
  gap: 18px;
  width: 300px;
  padding: 24px;
  border-radius: 16px;
  background: #fff;
}

.preview h1 {
  margin: 0;
  font-size: 20px;
}

.preview p {
  margin: 0;
  color: #566377;
  overflow-wrap: anywhere;
}

.preview fieldset {
  display: flex;
  gap: 12px;
  margin: 0;
  padding: 6px 0 0;
  border: 0;
  accent-color: #0b55a8;
}

.preview legend {
  font-weight: 600;
}

.preview button {
  padding: 12px;
  border: 0;
  border-radius: 10px;
  background: #e5effb;
  color: #0b55a8;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

@media (max-width: 500px) {
  .preview iframe {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }
}
