@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
  font-weight: 100 900;
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#e6ebf0, #0a0f18);
  --panel: light-dark(#ffffff, #161e2b);
  --well: light-dark(#f3f5f8, #0f1622);
  --rule: light-dark(#d8dee6, #2e3949);
  --ink: light-dark(#111827, #f3f4f6);
  --quiet: light-dark(#566070, #a0a9b8);
  --brand: #0f766e;
  --brand-ink: light-dark(#075d56, #5eead4);
  --brand-wash: light-dark(#e3f7f2, #10332f);
  --trouble: light-dark(#b91c1c, #fca5a5);
}

html {
  overflow: hidden;
  background: var(--desk);
  -webkit-font-smoothing: antialiased;
}

body {
  height: 100dvh;
  margin: 0;
}
