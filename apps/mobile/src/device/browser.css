body {
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: thin;
}

:where(:focus-visible) {
  outline: 2px solid var(--focus-ring);
  outline-offset: 1px;
}
