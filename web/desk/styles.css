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

/*
 * A screen under the one in front keeps its size, and is neither laid out nor
 * painted. Left at the navigator's `display: none`, its list would measure each
 * row as 0 high, and so draw all of them.
 */
[aria-hidden='true']:has([role='main']) {
  display: flex !important;
}

[aria-hidden='true'] [role='main'] {
  content-visibility: hidden;
}

/* Were these to change as it is uncovered, all of it would be styled afresh. */
[role='main'] {
  contain: strict;
  pointer-events: auto;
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
