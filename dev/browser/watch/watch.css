@font-face {
  font-family: FontAwesome5Free-Solid;
  src: url('../../../node_modules/@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf');
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  background: #dfe4e8;
}

#watch {
  display: flex;
  aspect-ratio: 1;
  margin: 56px;
  overflow: hidden;
  border-radius: 50%;
  outline: 14px solid #14171a;

  * {
    scrollbar-width: none;
  }
}

#panel {
  width: min(380px, 100vw - 24px);
}
