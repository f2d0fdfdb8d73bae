@font-face {
  font-family: FontAwesome5Free-Solid;
  src: url('../../node_modules/@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone draws no scroll bars. */
#app * {
  scrollbar-width: none;
}

@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #dfe4e8;
  }

  /* The body is the phone, and its transform keeps dialogs inside it. */
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 24px;
    outline: 10px solid #14171a;
    transform: translateX(-190px);
  }

  #app,
  body > div > div {
    border-radius: 24px;
    clip-path: inset(0 round 24px);
  }
}
