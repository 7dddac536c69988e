@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8894a6 transparent;
}

:focus-visible {
  outline: 2px solid #007aff;
  outline-offset: 2px;
}

/* A field shows its focus on the frame around it. */
input:not([type='checkbox']):focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}
