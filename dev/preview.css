@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.otf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.otf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.otf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.date-picker {
  padding: 14px;
  border: 1px solid #73878f;
  border-radius: 14px;
  font: 18px Inter-Regular;
}

/* On a phone, a covered screen keeps its layout. With `display: none`, FlashList measures each
   row as 0 high and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
