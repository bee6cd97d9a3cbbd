@font-face {
  font-family: Metropolis-Regular;
  src: url('../src/assets/fonts/Metropolis-Regular.otf');
}

@font-face {
  font-family: Metropolis-SemiBold;
  src: url('../src/assets/fonts/Metropolis-SemiBold.otf');
  font-weight: 600;
}

@font-face {
  font-family: Metropolis-Bold;
  src: url('../src/assets/fonts/Metropolis-Bold.otf');
  font-weight: 700;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The launch screen, shown until the script has loaded. */
#root:empty {
  background: #fff176 url('/icon.svg') center / 88px no-repeat;
}

@media (prefers-color-scheme: dark) {
  #root:empty {
    background-color: #121212;
  }
}
