.workbench {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100%;
  box-sizing: border-box;
  padding: 16px;
  background: #ccd5e2;
  color: #212121;
  font:
    13px Poppins-Regular,
    sans-serif;
}
.phone {
  flex: none;
  align-self: center;
  box-sizing: content-box;
  width: 390px;
  height: min(816px, 100% - 44px);
  padding-top: 28px;
  border: 8px solid #111;
  border-radius: 44px;
  overflow: hidden;
  background: #212121;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 520px;
  overflow-y: auto;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 14px 18px;
  border-radius: 18px;
  background: #fff;
}
.panel h1,
.panel h2 {
  margin: 0;
  font:
    15px Poppins-SemiBold,
    sans-serif;
}
.panel p,
.panel .speech {
  margin: 0;
  color: #5b6470;
}
.panel .speech li:first-child {
  color: #212121;
}
.panel .controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 10px;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel button,
.panel select {
  padding: 5px 12px;
  border: 1px solid #0b6bb8;
  border-radius: 16px;
  background: #fff;
  color: #0b6bb8;
  font: inherit;
  cursor: pointer;
}
.panel button:active {
  background: #0b6bb8;
  color: #fff;
}
