@font-face {
  font-family: Inter-Medium;
  src: url('../../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../../src/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither scroll bars nor focus rings around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0. These are an iPhone's insets. */
[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 100000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 28px;
  color: #fff;
  font: 15px Inter-SemiBold;
  pointer-events: none;
}

/* react-native-web tints the thumb of a switch that is on, whatever its thumbColor. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* Shown until the app mounts, which takes a few seconds while the demo shop is posted. */
#app:empty {
  align-items: center;
  justify-content: center;
  background: #4f46e5;
  color: #fff;
  font: 15px Inter-SemiBold;
}

#app:empty::after {
  content: attr(data-status);
}
