@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

html {
  --card: light-dark(#ffffff, #1e1b3f);
  --accent: light-dark(#1468c0, #74b9ff);
  --tint: light-dark(#e3f0fd, #1c3560);
  height: 100%;
  color-scheme: light dark;
  color: light-dark(#1d1a49, #f1f0fa);
  background: light-dark(#dcd9ea, #08071a);
  font: 14px/1.4 Inter-Regular;
  text-rendering: geometricPrecision;
}

#app {
  height: 100%;
  margin: 0;
  overflow: clip;
  contain: strict;
}
#app * {
  scrollbar-width: none;
}
/* As on a phone, a covered screen keeps its layout. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#root {
  display: flex;
  height: 100%;
}
#panel {
  display: none;
}

.control {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: var(--tint);
  color: var(--accent);
  font: 14px Inter-Medium;
  cursor: pointer;
}

.picker-backdrop {
  display: grid;
  flex: 1;
  align-items: end;
  background: #1d1a4999;
}
.picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 24px 16px 32px;
  border-radius: 24px 24px 0 0;
  background: var(--card);
}
.picker input {
  grid-column: span 2;
  color: inherit;
  font-size: 18px;
}

.banner {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 8px 32px #0005;
  cursor: pointer;
}
.banner strong {
  display: block;
  font: 15px Inter-SemiBold;
}

@media (min-width: 900px) {
  html {
    display: flex;
    justify-content: center;
    align-items: safe center;
    gap: 32px;
  }
  #app {
    flex: none;
    width: 390px;
    height: 844px;
    border-radius: 40px;
    box-shadow: 0 12px 48px #1d1a4933;
  }
  #panel {
    display: grid;
    gap: 8px;
    align-content: start;
    box-sizing: border-box;
    width: 420px;
    height: 844px;
    padding: 20px;
    overflow: auto;
    border-radius: 28px;
    background: var(--card);
  }
  #panel h2 {
    margin: 8px 0 0;
    font: 15px Inter-SemiBold;
  }
  #panel label {
    padding: 4px 0;
  }
  #panel ul {
    min-height: 1em;
    margin: 0;
    padding: 0;
    list-style: none;
    font-size: 12px;
    overflow-wrap: anywhere;
  }
}
